import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { ReadOnlyNotice } from '@/components/common/ReadOnlyNotice';
import { Screen } from '@/components/layout/Screen';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecord } from '@/hooks/store/useRecords';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { PassStep } from '@/screens/temperatures/pass/PassStep';
import { PassSummary } from '@/screens/temperatures/pass/PassSummary';
import { usePassQueue } from '@/screens/temperatures/pass/usePassQueue';

/** Checks `equipmentId`, or every item if `includesAll`, or with no params every due item. */
export function TemperaturePassScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { features } = usePlan();
  const { showMessage } = useFeedback();
  const { formatText } = useFormatters();
  const singleEquipment = useRecord('equipment', params.equipmentId);
  const queue = usePassQueue(params);

  function finishSingleReading({ isFlagged }) {
    // The corrective action sheet shows its own confirmation.
    if (!isFlagged)
      showMessage(t('temperatures.pass.saved', { name: formatText(singleEquipment, 'name') }));
    navigation.goBack();
  }

  if (!features.canWrite) {
    return (
      <Screen title={t('common.tabs.temperatures')}>
        <ReadOnlyNotice />
      </Screen>
    );
  }
  if (singleEquipment) {
    return <PassStep equipmentId={singleEquipment.id} onComplete={finishSingleReading} />;
  }
  if (queue.equipmentIds.length === 0) {
    return (
      <Screen title={t('common.tabs.temperatures')}>
        <EmptyListPlaceholder
          icon="thermometer-check"
          title={t('temperatures.pass.nothingDue.title')}
          message={t('temperatures.pass.nothingDue.message')}
          action={{
            label: t('temperatures.checkAll'),
            onPress: () => navigation.replace('TemperaturePass', { includesAll: true }),
          }}
        />
      </Screen>
    );
  }
  if (!queue.currentId) return <PassSummary queue={queue} />;
  return (
    <PassStep
      key={queue.currentId}
      equipmentId={queue.currentId}
      progress={{ position: queue.stepIndex + 1, total: queue.stepCount }}
      onComplete={({ reference }) => queue.advanceStep(reference)}
      onSkip={queue.advanceStep}
    />
  );
}
