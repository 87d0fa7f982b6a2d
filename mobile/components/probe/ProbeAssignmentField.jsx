import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/inputs/PickerField';
import { ProbeScanSheet } from '@/components/probe/ProbeScanSheet';
import { usePlan } from '@/hooks/store/usePlan';
import { usePreference } from '@/hooks/store/useServices';

/**
 * Edits an item's `probeDeviceId`, where null means the device's paired probe. It renders nothing
 * on a plan without probes.
 */
export function ProbeAssignmentField({ value, onChange }) {
  const { t } = useTranslation();
  const { features } = usePlan();
  const pairedProbe = usePreference('pairedProbe');
  const [selectedProbe, setSelectedProbe] = useState(null);
  const [isScanOpen, setIsScanOpen] = useState(false);
  if (!features.hasProbes) return null;

  // An equipment record stores no probe name.
  const knownProbe = [selectedProbe, pairedProbe].find((probe) => probe?.id === value);

  function assignProbe(probe) {
    setSelectedProbe(probe);
    onChange(probe.id);
  }

  return (
    <>
      <PickerField
        label={t('probe.assignment.label')}
        text={value ? (knownProbe?.name ?? t('probe.assignment.assigned')) : ''}
        placeholder={t('probe.assignment.placeholder')}
        hint={t('probe.assignment.hint')}
        icon="bluetooth"
        onPress={() => setIsScanOpen(true)}
        onClear={() => onChange(null)}
      />
      {isScanOpen && <ProbeScanSheet onSelect={assignProbe} onClose={() => setIsScanOpen(false)} />}
    </>
  );
}
