import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedbackContext } from '@/contexts/FeedbackContext';
import { getErrorMessage } from '@/i18n/errorMessages';

/**
 * - `showMessage(text, action?)` shows a snackbar, where `action` is `{ label, onPress }`.
 * - `hideMessage()` removes it.
 * - `showError(error)` shows the translation of `error.code`.
 * - `revealErrors()` scrolls to the first field that shows an error.
 * - `requestConfirmation({ title, message, confirmLabel, cancelLabel?, isDestructive? })` resolves
 *   to true when the user confirms. `prefersCancel` makes Cancel the main button.
 */
export function useFeedback() {
  const feedback = useContext(FeedbackContext);
  const { t } = useTranslation();

  return useMemo(() => {
    function showError(error) {
      // An error without a code is a programming error, whose stack belongs in the log.
      if (!error.code) console.error(error);
      feedback.showMessage(getErrorMessage(t, error));
    }
    return { ...feedback, showError };
  }, [feedback, t]);
}
