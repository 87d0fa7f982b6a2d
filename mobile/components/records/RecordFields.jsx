import { LabeledValue } from '@/components/common/LabeledValue';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { getRecordContent, listRecordFields } from '@/i18n/records';

/** A read-only card of the current values of `record`. */
export function RecordFields({ record }) {
  const fields = listRecordFields(getRecordContent(record), useDescriptionContext());
  if (fields.length === 0) return null;
  return (
    <SurfaceCard>
      {fields.map(({ key, label, value }) => (
        <LabeledValue key={key} label={label} value={value} />
      ))}
    </SurfaceCard>
  );
}
