import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { LanguageTabs } from '@/components/inputs/LanguageTabs';

export function PdfLanguageField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('reports.export.language')} hint={t('reports.export.languageHint')}>
      <LanguageTabs value={value} onChange={onChange} />
    </FieldFrame>
  );
}
