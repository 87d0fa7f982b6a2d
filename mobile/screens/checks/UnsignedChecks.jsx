import { buildSignoffFields, getCheckDraftProgress, getCheckItems } from '@apronlog/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { ReadOnlyNotice } from '@/components/common/ReadOnlyNotice';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { ClosedDayNotice } from '@/components/kitchen/ClosedDayNotice';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSet, useRecordWriter } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';
import { useActiveStaff } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isWithinDoubleTap } from '@/hooks/useDoubleTapGuard';
import { CheckList } from '@/screens/checks/CheckList';
import { NoCheckItemsPlaceholder } from '@/screens/checks/NoCheckItemsPlaceholder';
import { useCheckDraft } from '@/screens/checks/useCheckDraft';

export function UnsignedChecks({ phase, businessDate, onSigned, ...screenProps }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { features } = usePlan();
  const { name } = useActiveStaff();
  const recordWriter = useRecordWriter();
  const items = getCheckItems(useRecordSet(), phase);
  const { draft, setResult, clearDraft, loader } = useCheckDraft(phase, businessDate);
  const { answeredCount, remainingCount, canSign } = getCheckDraftProgress(items, draft);

  const [signChecks, isSigning] = useAsyncAction(async () => {
    // The explicit `businessDate` keeps the draft on its own day if the day has just rolled over.
    const fields = { ...buildSignoffFields(phase, items, draft), businessDate };
    await recordWriter.createRecord('checkSignoffs', fields);
    haptics.playFeedback('success');
    onSigned();
    await clearDraft();
  });

  // The reason sheet closes on the first tap of a double tap. The second must not reach the item
  // or the Sign off button beneath it.
  const reasonSavedMsRef = useRef(-Infinity);

  function handleReasonChange(itemId, result) {
    reasonSavedMsRef.current = Date.now();
    setResult(itemId, result);
  }

  function handleResultChange(itemId, result) {
    if (!isWithinDoubleTap(reasonSavedMsRef.current)) setResult(itemId, result);
  }

  function handleSignOff() {
    if (!isWithinDoubleTap(reasonSavedMsRef.current)) signChecks();
  }

  if (items.length === 0) {
    return (
      <Screen {...screenProps}>
        <NoCheckItemsPlaceholder phase={phase} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ProgressMeter
        value={answeredCount}
        total={items.length}
        label={t('checks.progress', { answeredCount, total: items.length })}
      />
      <AppText variant="caption" color="secondaryText" align="center" aria-live="polite">
        {canSign
          ? t('checks.signingAs', { name })
          : t('checks.remaining', { count: remainingCount })}
      </AppText>
      <ActionButton
        label={t('checks.signOff')}
        isDisabled={!canSign}
        isLoading={isSigning}
        onPress={handleSignOff}
      />
    </>
  );
  return (
    <Screen
      {...screenProps}
      refreshControl={<SyncRefreshControl />}
      footer={features.canWrite && loader.isLoaded && footer}
    >
      <ReadOnlyNotice />
      <ClosedDayNotice />
      <LoadingBoundary loader={loader}>
        <CheckList
          items={items}
          draft={draft}
          onResultChange={handleResultChange}
          onReasonChange={handleReasonChange}
        />
      </LoadingBoundary>
    </Screen>
  );
}
