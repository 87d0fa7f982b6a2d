import { getReadConfirmationSummary } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { ReadConfirmationSheet } from '@/screens/safeMethods/ReadConfirmationSheet';

const MAX_LISTED_NAME_COUNT = 3;

function SummaryRow({ title, confirmedCount, outstandingNames, onPress }) {
  const { t } = useTranslation();
  const isComplete = outstandingNames.length === 0;
  const names = outstandingNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = outstandingNames.length - MAX_LISTED_NAME_COUNT;
  const subtitleKey = count > 0 ? 'notConfirmedTruncated' : 'notConfirmed';
  const label = `${confirmedCount}/${confirmedCount + outstandingNames.length}`;

  return (
    <NavigationRow
      title={title}
      subtitle={t(`safeMethods.confirmations.${isComplete ? 'allConfirmed' : subtitleKey}`, {
        names,
        count,
      })}
      badge={isComplete ? { label, tone: 'success', icon: 'check' } : { label, tone: 'warning' }}
      onPress={onPress}
    />
  );
}

export function ReadConfirmationsScreen() {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const summary = getReadConfirmationSummary(useRecordSet());
  const [grouping, setGrouping] = useState('staff');
  const [selectedId, setSelectedId] = useState(null);

  const getStaffName = ({ staffMember }) => staffMember.name;
  const getMethodTitle = ({ method }) => formatText(method, 'title');
  const getGroupId = ({ staffMember, method }) => (staffMember ?? method).id;
  const getGroupTitle = grouping === 'staff' ? getStaffName : getMethodTitle;
  const getPairTitle = grouping === 'staff' ? getMethodTitle : getStaffName;
  const selectedGroup = summary[grouping].find((group) => getGroupId(group) === selectedId);

  return (
    <Screen title={t('safeMethods.confirmations.title')}>
      <SegmentedTabs
        options={['staff', 'methods'].map((value) => ({
          value,
          label: t(`safeMethods.confirmations.groupings.${value}`),
        }))}
        value={grouping}
        onChange={setGrouping}
      />
      <RowGroup>
        {summary[grouping].map((group) => (
          <SummaryRow
            key={getGroupId(group)}
            title={getGroupTitle(group)}
            confirmedCount={group.confirmed.length}
            outstandingNames={group.outstanding.map(getPairTitle)}
            onPress={() => setSelectedId(getGroupId(group))}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondaryText">
        {t('safeMethods.confirmations.guidance')}
      </AppText>
      {selectedGroup && (
        <ReadConfirmationSheet
          title={getGroupTitle(selectedGroup)}
          pairs={[...selectedGroup.outstanding, ...selectedGroup.confirmed]}
          getPairTitle={getPairTitle}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
