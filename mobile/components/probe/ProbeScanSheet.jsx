import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { useProbeScan } from '@/components/probe/useProbeScan';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { getErrorMessage } from '@/i18n/errorMessages';

/** Lists nearby probes. `onSelect` gets the chosen `{ id, name }`. */
export function ProbeScanSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const { probes, isScanning, error, restartScan } = useProbeScan();

  function selectProbe(probe) {
    onClose();
    onSelect(probe);
  }

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent
        icon="bluetooth"
        title={t('probe.scan.title')}
        subtitle={t('probe.scan.hint')}
        footer={
          <ActionButton
            variant="outlined"
            label={t(isScanning ? 'probe.scan.scanning' : 'probe.scan.restart')}
            isLoading={isScanning}
            onPress={restartScan}
          />
        }
      >
        {error && <Notice tone="error" icon="bluetooth-off" message={getErrorMessage(t, error)} />}
        {!error && !isScanning && probes.length === 0 && (
          <Notice tone="warning" message={t('probe.scan.empty')} />
        )}
        <RowGroup>
          {probes.map((probe) => (
            <NavigationRow
              key={probe.id}
              icon="thermometer-bluetooth"
              title={probe.name}
              onPress={() => selectProbe(probe)}
            />
          ))}
        </RowGroup>
      </SheetContent>
    </BottomSheet>
  );
}
