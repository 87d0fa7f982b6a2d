import { LANGUAGES } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';

/** Each language is shown under its own name, so that anyone can find theirs. */
export function LanguageTabs({ value, onChange }) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((code) => ({ value: code, label: t(`common.languages.${code}`) }));
  return <SegmentedTabs options={options} value={value} onChange={onChange} />;
}
