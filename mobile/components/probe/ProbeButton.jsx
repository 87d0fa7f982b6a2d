import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { ProbeScanSheet } from '@/components/probe/ProbeScanSheet';
import { usePairedProbe } from '@/components/probe/usePairedProbe';
import { usePlan } from '@/hooks/store/usePlan';

/** Starts or stops `probeReading` (from `useProbeReading`). Without a probe, it pairs one first. */
export function ProbeButton({ equipment, probeReading, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { features } = usePlan();
  const [pairedProbe, savePairedProbe] = usePairedProbe();
  const [isScanOpen, setIsScanOpen] = useState(false);
  const { isReading, startRead, cancelRead } = probeReading;
  const deviceId = equipment.probeDeviceId ?? pairedProbe?.id;

  function handlePress() {
    if (isReading) cancelRead();
    else if (!features.hasProbes) navigation.navigate('Plans', { feature: 'probes' });
    else if (deviceId) startRead(deviceId);
    else setIsScanOpen(true);
  }

  function pairAndReadProbe(probe) {
    savePairedProbe(probe);
    startRead(probe.id);
  }

  return (
    <>
      <ActionButton
        variant="outlined"
        icon={isReading ? undefined : 'bluetooth'}
        label={t(isReading ? 'probe.stop' : 'probe.use')}
        onPress={handlePress}
        style={style}
      />
      {isScanOpen && (
        <ProbeScanSheet onSelect={pairAndReadProbe} onClose={() => setIsScanOpen(false)} />
      )}
    </>
  );
}
