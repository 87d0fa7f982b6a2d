import { useState } from 'react';
import { useForm } from '@/hooks/useForm';

/**
 * A `useForm` that sends a request. `onSubmit` gets the values untrimmed, since a password's spaces
 * are part of it. Its failure is `requestError` until the form is sent again.
 */
export function useRequestForm({ onSubmit, ...options }) {
  const [requestError, setRequestError] = useState(null);

  const form = useForm({
    ...options,
    confirmsDiscard: false,
    async onSubmit(_, values) {
      setRequestError(null);
      try {
        await onSubmit(values);
        return true;
      } catch (error) {
        if (!error.code) throw error;
        setRequestError(error);
        return false;
      }
    },
  });

  return { ...form, requestError };
}
