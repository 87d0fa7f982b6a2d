import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { CheckboxRow } from '@/components/rows/CheckboxRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { AUDIT_PACK_SECTIONS } from '@/reports/auditPack';

/** `value` lists the selected keys of AUDIT_PACK_SECTIONS. The list is tall, so `error` is above it. */
export function SectionsField({ value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldFrame label={t('reports.export.sections')} error={error} />
      <RowGroup>
        <CheckboxRow
          title={t('reports.export.allSections')}
          value={value.length === AUDIT_PACK_SECTIONS.length}
          onChange={(isSelected) => onChange(isSelected ? AUDIT_PACK_SECTIONS : [])}
        />
        {AUDIT_PACK_SECTIONS.map((sectionKey) => (
          <CheckboxRow
            key={sectionKey}
            title={t(`reports.sections.${sectionKey}`)}
            titleVariant="body"
            value={value.includes(sectionKey)}
            onChange={(isSelected) =>
              onChange(
                isSelected ? [...value, sectionKey] : value.filter((key) => key !== sectionKey),
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
