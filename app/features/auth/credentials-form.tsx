import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSession } from '../../data';
import { createSubmitHandler, FormEmailField, FormPasswordField, SubmitButton } from '../../ui';

interface Credentials {
  email: string;
  password: string;
}

interface CredentialsFormProps {
  form: UseFormReturn<Credentials>;
  isNewPassword: boolean;
  submitLabel: string;
  requestToken: (credentials: Credentials) => Promise<{ token: string }>;
}

export function getPasswordFieldProps(isNewPassword: boolean): {
  autoComplete: 'new-password' | 'current-password';
  hint?: string;
} {
  return isNewPassword
    ? { autoComplete: 'new-password', hint: 'At least 8 characters.' }
    : { autoComplete: 'current-password' };
}

export function CredentialsForm({
  form,
  isNewPassword,
  submitLabel,
  requestToken,
}: CredentialsFormProps): ReactNode {
  const { control } = form;
  const { startSession } = useSession();
  const submitForm = createSubmitHandler(form, async (credentials) => {
    const { token } = await requestToken(credentials);
    await startSession(token);
  });
  return (
    <>
      <FormEmailField
        control={control}
        name="email"
        label="Email"
        autoComplete="email"
        textContentType="username"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        {...getPasswordFieldProps(isNewPassword)}
      />
      <SubmitButton control={control} label={submitLabel} onPress={submitForm} />
    </>
  );
}
