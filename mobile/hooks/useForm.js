import { isEqualJson } from '@apronlog/domain';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { isWithinDoubleTap } from '@/hooks/useDoubleTapGuard';
import { useFeedback } from '@/hooks/useFeedback';

export function trimValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.trim() : value,
    ]),
  );
}

/**
 * Holds a form's values.
 * - `getErrors(values)` maps field names to null, a `{ code, count? }` from `domain`, or a
 *   translated message. Errors show from the first submit on.
 * - `onSubmit(trimmedValues, typedValues)` runs once per double tap. If it rejects, the values stay
 *   and the error is shown. It returns false when it saved nothing, as after a declined question.
 * - Leaving with changed values asks first, unless `confirmsDiscard` is false.
 */
export function useForm({
  initialValues,
  getErrors = () => ({}),
  onSubmit,
  confirmsDiscard = true,
}) {
  const { revealErrors } = useFeedback();
  const [values, setValues] = useState(initialValues);
  const [savedValues, setSavedValues] = useState(values);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const submissionRef = useRef(null);

  useDiscardGuard(
    confirmsDiscard && !isEqualJson(values, savedValues),
    () => submissionRef.current?.values === values,
  );

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    Keyboard.dismiss();
    const hasErrors = Object.values(getErrors(values)).some(Boolean);
    setAreErrorsVisible(hasErrors);
    if (hasErrors) revealErrors();
    // A save can finish between the two taps of a double tap.
    const previous = submissionRef.current;
    const isRepeat = previous?.values === values && isWithinDoubleTap(previous.startedAtMs);
    if (hasErrors || isRepeat) return;

    submissionRef.current = { values, startedAtMs: Date.now() };
    let isSaved = false;
    try {
      isSaved = (await onSubmit(trimValues(values), values)) !== false;
    } finally {
      if (isSaved) setSavedValues(values);
      else submissionRef.current = null;
    }
  });

  const errors = areErrorsVisible ? getErrors(values) : {};

  const updateValues = useCallback((changes) => {
    setValues((current) => ({ ...current, ...changes }));
  }, []);

  /** Returns the `value`, `onChange` and `error` props that every input component takes. */
  function getFieldProps(name) {
    return {
      value: values[name],
      onChange: (value) => updateValues({ [name]: value }),
      error: errors[name],
    };
  }

  /** Lets the screen close without a question, as after deleting the form's record. */
  function discardChanges() {
    submissionRef.current = { values, startedAtMs: Date.now() };
  }

  return { values, errors, isSubmitting, updateValues, getFieldProps, submitForm, discardChanges };
}
