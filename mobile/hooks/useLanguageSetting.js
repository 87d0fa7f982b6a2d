import { LANGUAGES } from '@apronlog/domain';
import { useKitchen, useRecordWriter } from '@/hooks/store/useRecords';
import { useAppServices, usePreference } from '@/hooks/store/useServices';
import { useActiveStaff } from '@/hooks/store/useStaff';

/** Returns `[language, setLanguage]` for Welcome and Setup, which start in the device's language. */
export function useDeviceLanguage() {
  const { adapters, preferenceStore } = useAppServices();
  const language =
    usePreference('language') ??
    adapters.getDeviceLanguages().find((code) => LANGUAGES.includes(code)) ??
    'en';
  return [language, (value) => preferenceStore.updatePreferences({ language: value })];
}

/**
 * Returns `[language, setLanguage]` for the active staff member. Only managers write staff records,
 * so anyone else's choice is kept on the device, until a manager changes their `locale`.
 */
export function useStaffLanguage() {
  const { preferenceStore } = useAppServices();
  const recordWriter = useRecordWriter();
  const kitchen = useKitchen();
  const staffMember = useActiveStaff();
  const staffLanguages = usePreference('staffLanguages');

  const recordLocale = staffMember?.locale ?? null;
  const choice = staffLanguages[staffMember?.id];
  const chosenLanguage = choice?.recordLocale === recordLocale ? choice.language : null;

  async function setLanguage(language) {
    if (staffMember.role === 'manager') {
      const { [staffMember.id]: removedChoice, ...otherChoices } = staffLanguages;
      await recordWriter.updateRecord(staffMember, { locale: language });
      if (removedChoice) await preferenceStore.updatePreferences({ staffLanguages: otherChoices });
      return;
    }
    await preferenceStore.updatePreferences({
      staffLanguages: { ...staffLanguages, [staffMember.id]: { language, recordLocale } },
    });
  }

  return [chosenLanguage ?? recordLocale ?? kitchen.locale, setLanguage];
}
