import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/common/SectionHeading';
import { LanguageTabs } from '@/components/inputs/LanguageTabs';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';
import { useAppServices, usePreference } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useStaffLanguage } from '@/hooks/useLanguageSetting';

const THEME_MODES = ['system', 'light', 'dark'];

export function PreferenceFields() {
  const { t } = useTranslation();
  const { preferenceStore } = useAppServices();
  const themeMode = usePreference('themeMode');
  const [language, setLanguage] = useStaffLanguage();
  const [changeLanguage] = useAsyncAction(async (value) => {
    if (value !== language) await setLanguage(value);
  });
  const [changeTheme] = useAsyncAction((value) =>
    preferenceStore.updatePreferences({ themeMode: value }),
  );

  return (
    <>
      <SectionHeading title={t('settings.language')} />
      <LanguageTabs value={language} onChange={changeLanguage} />
      <SectionHeading title={t('settings.theme')} />
      <SegmentedTabs
        options={THEME_MODES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={themeMode}
        onChange={changeTheme}
      />
    </>
  );
}
