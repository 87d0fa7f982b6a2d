import { useRef } from 'react';
import { EmailField } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';

/** The `email` and `password` fields of `form`. */
export function CredentialFields({ form, isNewPassword }) {
  const passwordRef = useRef(null);
  return (
    <>
      <EmailField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.getFieldProps('email')}
      />
      <PasswordField
        ref={passwordRef}
        isNew={isNewPassword}
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('password')}
      />
    </>
  );
}
