import { useTranslation } from 'react-i18next';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useUnsyncedItems } from '@/hooks/store/useSync';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';

/** Returns a function that asks, with a warning about unsynced records, and then signs out. */
export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useKitchenServices();
  const { requestConfirmation } = useFeedback();
  const { unsyncedCount } = useUnsyncedItems();

  const [requestSignOut] = useAsyncAction(async () => {
    const paragraphs = [
      unsyncedCount > 0 && t('settings.signOut.unsynced', { count: unsyncedCount }),
      t('settings.signOut.message'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('common.signOut'),
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await signOut();
  });
  return requestSignOut;
}
