import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetContext } from '@/contexts/LayoutContexts';
import { useFeedback } from '@/hooks/useFeedback';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the enclosing sheet, or else the screen, closes while `hasUnsavedInput`.
 * `canLeave()` is read when navigation happens, so a form can save and leave in one step.
 */
export function useDiscardGuard(hasUnsavedInput, canLeave = () => false) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const setHasUnsavedInput = useContext(SheetContext)?.setHasUnsavedInput;

  useEffect(() => {
    setHasUnsavedInput?.(hasUnsavedInput);
    return () => setHasUnsavedInput?.(false);
  }, [setHasUnsavedInput, hasUnsavedInput]);

  usePreventRemove(hasUnsavedInput && !setHasUnsavedInput, async ({ data }) => {
    if (canLeave() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
