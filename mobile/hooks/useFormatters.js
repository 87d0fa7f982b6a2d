import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useKitchen } from '@/hooks/store/useRecords';
import { useAppServices } from '@/hooks/store/useServices';
import { createFormatters, getCurrentDates } from '@/i18n/formatters';

/** Returns `createFormatters` for the current language, kitchen and date. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const kitchen = useKitchen();
  const dates = useStore(
    useAppServices().clockStore,
    useShallow(({ now }) => getCurrentDates(now, kitchen)),
  );
  const { language } = i18n;
  const { timeZone } = kitchen;
  return useMemo(
    () => createFormatters({ t, language, timeZone, ...dates }),
    [t, language, timeZone, dates],
  );
}
