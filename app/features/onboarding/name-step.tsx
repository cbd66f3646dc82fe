import { valibotResolver } from '@hookform/resolvers/valibot';
import { businessNameSchema } from '@inbox/core/fields/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import type { EntryScreenProps } from '../../navigation/routes';
import { Button, FormScreen, FormTextField } from '../../ui';
import { EntryHeading } from '../auth/entry-heading';
import type { StepProps } from './onboarding-draft';

const nameFormSchema = v.object({ name: businessNameSchema });

export function NameStep({ draft, updateDraft }: StepProps): ReactNode {
  const navigation = useNavigation<EntryScreenProps<'Start'>['navigation']>();
  const form = useForm({
    resolver: valibotResolver(nameFormSchema),
    defaultValues: { name: draft.name },
  });
  const submitForm = form.handleSubmit(({ name }) => updateDraft({ name, step: 'number' }));
  return (
    <FormScreen background="background" footer={<Button label="Continue" onPress={submitForm} />}>
      <EntryHeading
        title="What’s your business called?"
        message="Customers see this name on your emails and hear it in your voicemail greeting."
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Have an invite? Join a team"
        variant="plain"
        size="compact"
        onPress={() => navigation.navigate('JoinTeam')}
      />
    </FormScreen>
  );
}
