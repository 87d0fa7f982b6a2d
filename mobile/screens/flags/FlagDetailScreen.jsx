import { isFlagOpen } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { CorrectiveActionSheet } from '@/components/flags/CorrectiveActionSheet';
import { FLAG_STATE_STYLES } from '@/components/flags/flagStates';
import { FlagTimeline } from '@/components/flags/FlagTimeline';
import { useFlag } from '@/components/flags/useFlags';
import { Screen } from '@/components/layout/Screen';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { useOpenRecord } from '@/components/records/useOpenRecord';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { describeFlag } from '@/i18n/flagDescriptions';

function FlagSummary({ flag }) {
  const { name, problem, state } = describeFlag(flag, useDescriptionContext());
  return (
    <SurfaceCard style={styles.summary}>
      <AppText role="heading" variant="headline">
        {name}
      </AppText>
      <AppText color="secondaryText">{problem}</AppText>
      <StatusBadge label={state} {...FLAG_STATE_STYLES[flag.state]} />
    </SurfaceCard>
  );
}

function FlagActions({ flag, onOpenSheet }) {
  const { t } = useTranslation();
  if (flag.state === 'needs_action') {
    return <ActionButton label={t('flags.addAction')} onPress={() => onOpenSheet('action')} />;
  }
  return (
    <>
      <ActionButton
        variant="outlined"
        icon="plus"
        label={t('flags.addAnotherAction')}
        onPress={() => onOpenSheet('action')}
      />
      <ActionButton label={t('flags.recheck.start')} onPress={() => onOpenSheet('recheck')} />
    </>
  );
}

export function FlagDetailScreen({ navigation, route }) {
  const reference = route.params;
  const { t } = useTranslation();
  const { businessDate } = reference;
  const loader = useLoadedPeriod({ fromDate: businessDate, toDate: businessDate });
  const flag = useFlag(reference);
  const openRecord = useOpenRecord('RecordDetail');
  const [sheetType, setSheetType] = useState(null);

  const listAction = {
    icon: 'format-list-bulleted',
    label: t('flags.showAll'),
    onPress: () => navigation.navigate('Flags', undefined, { pop: true }),
  };

  return (
    <Screen
      title={t('flags.detailTitle')}
      headerActions={[listAction]}
      footer={flag && isFlagOpen(flag) && <FlagActions flag={flag} onOpenSheet={setSheetType} />}
    >
      {flag ? (
        <>
          <FlagSummary flag={flag} />
          <SectionHeading title={t('flags.timeline.title')} />
          <FlagTimeline flag={flag} onOpenRecord={openRecord} />
        </>
      ) : (
        <LoadingBoundary loader={loader}>
          <EmptyListPlaceholder
            icon="flag-outline"
            title={t('flags.missing')}
            action={listAction}
          />
        </LoadingBoundary>
      )}
      {sheetType && (
        <CorrectiveActionSheet
          reference={reference}
          startsWithRecheck={sheetType === 'recheck'}
          onClose={() => setSheetType(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
});
