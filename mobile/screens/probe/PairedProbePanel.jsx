import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useProbeReading } from '@/components/probe/useProbeReading';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { getErrorMessage } from '@/i18n/errorMessages';

export function PairedProbePanel({ probe, onUnpair }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { formatTemperature } = useFormatters();
  const [testValueC, setTestValueC] = useState(null);
  const { isReading, error, startRead } = useProbeReading(setTestValueC);

  async function confirmUnpairing() {
    const isConfirmed = await requestConfirmation({
      title: t('probe.forget.title', { name: probe.name }),
      message: t('probe.forget.message'),
      confirmLabel: t('probe.forget.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onUnpair();
  }

  function getNoticeProps() {
    if (isReading) return { icon: 'bluetooth-connect', message: t('probe.reading') };
    if (error) return { tone: 'error', icon: 'bluetooth-off', message: getErrorMessage(t, error) };
    if (testValueC === null) return { icon: 'information-outline', message: t('probe.usageHint') };
    const message = t('probe.testResult', { value: formatTemperature(testValueC) });
    return { tone: 'success', icon: 'check', message };
  }

  return (
    <>
      <RowGroup>
        <NavigationRow
          icon="thermometer-bluetooth"
          tone="success"
          title={probe.name}
          subtitle={t('probe.paired')}
        />
      </RowGroup>
      <RowGroup>
        <NavigationRow
          icon="thermometer-check"
          title={t('probe.test')}
          onPress={() => startRead(probe.id)}
        />
        <NavigationRow
          icon="link-off"
          tone="error"
          title={t('probe.forget.button')}
          onPress={confirmUnpairing}
        />
      </RowGroup>
      <Notice {...getNoticeProps()} />
    </>
  );
}
