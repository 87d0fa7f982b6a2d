import { getDiaryDayStatus, getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { SignDiarySheet } from '@/components/diary/SignDiarySheet';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/rows/RowGroup';
import { SPACING } from '@/constants/sizes';
import { useNow } from '@/hooks/store/useClock';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { useStaffNames } from '@/hooks/store/useStaff';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/records';

function SignedResultRow({ result }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const label = formatText(result, 'label') || t('records.types.checkItems');
  const outcome = result.done
    ? t('records.values.done')
    : t('checks.notApplicable.result', { reason: formatText(result, 'naReason') });
  return (
    <View accessible aria-label={`${label}. ${outcome}`} style={styles.row}>
      {result.done ? <Icon name="check" color="success" /> : <Icon name="minus" />}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {!result.done && (
          <AppText variant="caption" color="secondaryText">
            {outcome}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Shows `signoff` read-only. With `isJustSigned`, a closing sign-off opens the diary signature. */
export function SignedChecks({ signoff, isJustSigned, ...screenProps }) {
  const { phase, businessDate, staffId, signedAt, itemResults } = signoff;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const { features } = usePlan();
  const getStaffName = useStaffNames();
  const now = useNow();
  const diaryStatus = useRecordSelector((recordSet) =>
    getDiaryDayStatus(recordSet, businessDate, now),
  );
  const canSignDiary = phase === 'closing' && diaryStatus === 'today' && features.canWrite;
  const [isSigningDiary, setIsSigningDiary] = useState(false);

  // The delay keeps the second tap of a double tap on Sign off from signing the diary unread.
  useEffect(() => {
    if (!isJustSigned || !canSignDiary) return undefined;
    const timerId = setTimeout(() => setIsSigningDiary(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [isJustSigned, canSignDiary]);

  const mainAction = canSignDiary
    ? { label: t('checks.diary.signToday'), onPress: () => setIsSigningDiary(true) }
    : { label: t('common.done'), onPress: navigation.goBack };

  return (
    <Screen {...screenProps} footer={<ActionButton {...mainAction} />}>
      <Notice
        tone="success"
        icon="check-decagram"
        title={t('checks.signed.title', { name: getStaffName(staffId) })}
        message={joinParts(formatTimestamp(signedAt), t('checks.signed.openRecord'))}
        onPress={() => navigation.navigate('RecordDetail', getRecordReference(signoff))}
      />
      <RowGroup>
        {itemResults.map((result) => (
          <SignedResultRow key={result.itemId} result={result} />
        ))}
      </RowGroup>
      {isSigningDiary && (
        <SignDiarySheet businessDate={businessDate} onClose={() => setIsSigningDiary(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
