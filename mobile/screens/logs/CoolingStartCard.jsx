import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { LabeledValue } from '@/components/common/LabeledValue';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/records';
import { formatCoolingLimit } from '@/i18n/records/logEntryTypes';

export function CoolingStartCard({ entry: { details, staffId } }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getStaffName = useStaffNames();
  return (
    <SurfaceCard>
      <AppText variant="title">{details.item}</AppText>
      <LabeledValue
        label={t('records.fields.startedAt')}
        value={joinParts(
          formatters.formatTimestamp(details.startedAt),
          formatters.formatTemperature(details.startValueC),
          getStaffName(staffId),
        )}
      />
      <LabeledValue
        label={t('records.fields.limit')}
        value={formatCoolingLimit(details, { t, formatters })}
      />
    </SurfaceCard>
  );
}
