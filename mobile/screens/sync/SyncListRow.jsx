import { getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RecordRow } from '@/components/rows/RecordRow';
import { describeRecord, getRecordContent, getStaffName, joinParts } from '@/i18n/records';
import { PendingUploadRow, PendingWriteRow } from '@/screens/sync/UnsyncedRows';

function HeadingRow({ name }) {
  const { t } = useTranslation();
  return <SectionHeading title={t(`sync.sections.${name}`)} />;
}

function ConflictRow({ record }) {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const { typeName, title, icon } = describeRecord(getRecordContent(record), context);
  const { heads, currentVersion } = record.meta;
  const names = new Set(heads.map(({ staffId }) => getStaffName(staffId, context)));

  return (
    <RecordRow
      icon={icon}
      tone="orange"
      title={title}
      time={context.formatters.formatTimestamp(currentVersion.createdAt)}
      description={joinParts(
        typeName,
        context.t('sync.conflict', { names: [...names].join(', ') }),
      )}
      onPress={() => navigation.navigate('RecordDetail', getRecordReference(record))}
    />
  );
}

function SharedPinRow({ staffMember, otherStaff }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordRow
      icon="account-key-outline"
      tone="orange"
      title={staffMember.name}
      description={t('sync.sharedPin', { names: otherStaff.map(({ name }) => name).join(', ') })}
      onPress={() => navigation.navigate('StaffDetail', { staffId: staffMember.id })}
    />
  );
}

const ROW_COMPONENTS = {
  heading: HeadingRow,
  write: PendingWriteRow,
  upload: PendingUploadRow,
  conflict: ConflictRow,
  sharedPin: SharedPinRow,
};

/** Renders an `item` of `buildSyncListItems`. */
export function SyncListRow({ item }) {
  const Row = ROW_COMPONENTS[item.type];
  return <Row {...item} />;
}
