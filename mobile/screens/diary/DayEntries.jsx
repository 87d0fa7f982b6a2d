import { getAllDayRecords } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { FlagRow } from '@/components/flags/FlagRow';
import { LogRecordRow } from '@/components/records/LogRecordRow';
import { SPACING } from '@/constants/sizes';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSelector } from '@/hooks/store/useRecords';

const CHECK_TYPES = ['extra_check', 'prove_it', 'probe_check'];

/** Voided entries are included: they stay on the page, crossed out. */
function useDayEntries(businessDate, types) {
  const entries = useRecordSelector((recordSet) =>
    getAllDayRecords(recordSet, 'diaryEntries', businessDate),
  );
  return entries.filter(({ type }) => types.includes(type));
}

function AddEntryButtons({ businessDate, types }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.buttons}>
      {types.map((type) => (
        <ActionButton
          key={type}
          variant="outlined"
          icon="plus"
          label={t(types.length > 1 ? `records.types.${type}` : `diary.add.${type}`)}
          aria-label={t(`diary.add.${type}`)}
          style={styles.button}
          onPress={() => navigation.navigate('DiaryEntryForm', { type, businessDate })}
        />
      ))}
    </View>
  );
}

function EntrySection({ title, businessDate, types, flags = [] }) {
  const { t } = useTranslation();
  const { canWrite } = usePlan().features;
  const entries = useDayEntries(businessDate, types);
  return (
    <>
      <SectionHeading title={title} />
      {flags.map((flag) => (
        <FlagRow key={flag.id} flag={flag} />
      ))}
      {entries.map((entry) => (
        <LogRecordRow key={entry.id} record={entry} />
      ))}
      {canWrite && <AddEntryButtons businessDate={businessDate} types={types} />}
      {!canWrite && flags.length + entries.length === 0 && (
        <AppText color="secondaryText">{t('diary.nothingRecorded')}</AppText>
      )}
    </>
  );
}

export function DayEntries({ day: { businessDate, flags } }) {
  const { t } = useTranslation();
  const signatures = useDayEntries(businessDate, ['signature']);
  return (
    <>
      <EntrySection
        title={t('diary.sections.problems')}
        businessDate={businessDate}
        types={['note']}
        flags={flags}
      />
      <EntrySection
        title={t('diary.sections.checks')}
        businessDate={businessDate}
        types={CHECK_TYPES}
      />
      {signatures.length > 0 && <SectionHeading title={t('diary.sections.signatures')} />}
      {signatures.map((signature) => (
        <LogRecordRow key={signature.id} record={signature} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
