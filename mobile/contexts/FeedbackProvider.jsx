import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { MessageSnackbar } from '@/components/feedback/MessageSnackbar';
import { Layer } from '@/components/layout/Layer';
import { ErrorRevealCountContext, FeedbackContext } from '@/contexts/FeedbackContext';

/** Renders one snackbar and one confirmation dialog above `children`. See `useFeedback`. */
export function FeedbackProvider({ children }) {
  const [message, setMessage] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [errorRevealCount, setErrorRevealCount] = useState(0);

  const feedback = useMemo(
    () => ({
      showMessage(text, action) {
        setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, action }));
      },
      hideMessage() {
        setMessage(null);
      },
      revealErrors() {
        setErrorRevealCount((count) => count + 1);
      },
      requestConfirmation(options) {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmation({ options, resolve }));
      },
    }),
    [],
  );

  function handleAnswer(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  // An action may show its own message, which dismissing the previous one must not remove.
  function dismissMessage() {
    setMessage((current) => (current === message ? null : current));
  }

  return (
    <FeedbackContext value={feedback}>
      <Layer isCovered={Boolean(confirmation)}>
        <ErrorRevealCountContext value={errorRevealCount}>{children}</ErrorRevealCountContext>
      </Layer>
      {message && (
        <MessageSnackbar
          key={message.key}
          text={message.text}
          action={message.action}
          onDismiss={dismissMessage}
        />
      )}
      {confirmation && <ConfirmDialog {...confirmation.options} onAnswer={handleAnswer} />}
    </FeedbackContext>
  );
}
