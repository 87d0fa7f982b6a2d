import { getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useState } from 'react';

/** Binds the required name `draft[field]` to a `TextField`. `submitStep` advances once it is valid. */
export function useNameStep({ step, draft, updateDraft }, field) {
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const error = getTextError(draft[field], { maxLength: TEXT_LIMITS.name });

  function submitStep() {
    if (error) setIsErrorVisible(true);
    else step.goForward();
  }

  const nameProps = {
    value: draft[field],
    onChange: (value) => updateDraft((current) => ({ ...current, [field]: value })),
    error: isErrorVisible && error,
  };
  return { nameProps, submitStep };
}
