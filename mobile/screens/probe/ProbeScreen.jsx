import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { Screen } from '@/components/layout/Screen';
import { ProbeScanSheet } from '@/components/probe/ProbeScanSheet';
import { usePairedProbe } from '@/components/probe/usePairedProbe';
import { usePlan } from '@/hooks/store/usePlan';
import { PairedProbePanel } from '@/screens/probe/PairedProbePanel';

export function ProbeScreen({ navigation }) {
  const { t } = useTranslation();
  const { features } = usePlan();
  const [pairedProbe, savePairedProbe] = usePairedProbe();
  const [isScanOpen, setIsScanOpen] = useState(false);

  if (!features.hasProbes) {
    return (
      <Screen title={t('probe.title')}>
        <EmptyListPlaceholder
          icon="thermometer-bluetooth"
          title={t('probe.upgrade.title')}
          message={t('probe.upgrade.message')}
          action={{
            label: t('probe.upgrade.seePlans'),
            onPress: () => navigation.navigate('Plans', { feature: 'probes' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('probe.title')}
      footer={
        <ActionButton
          variant={pairedProbe ? 'outlined' : 'filled'}
          label={t(pairedProbe ? 'probe.pairAnother' : 'probe.pair')}
          onPress={() => setIsScanOpen(true)}
        />
      }
    >
      {pairedProbe ? (
        <PairedProbePanel
          key={pairedProbe.id}
          probe={pairedProbe}
          onUnpair={() => savePairedProbe(null)}
        />
      ) : (
        <EmptyListPlaceholder
          icon="thermometer-bluetooth"
          title={t('probe.unpaired')}
          message={t('probe.supported')}
        />
      )}
      {isScanOpen && (
        <ProbeScanSheet onSelect={savePairedProbe} onClose={() => setIsScanOpen(false)} />
      )}
    </Screen>
  );
}
