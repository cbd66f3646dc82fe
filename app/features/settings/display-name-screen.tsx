import { valibotResolver } from '@hookform/resolvers/valibot';
import { teamRoutes } from '@inbox/core/contract/team';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, useCurrentMember } from '../../data';
import { FormTextField } from '../../ui';
import { SettingsForm } from './settings-form';

export function DisplayNameScreen(): ReactNode {
  const { displayName } = useCurrentMember();
  const [updateDisplayName] = api.useUpdateDisplayNameMutation();
  const form = useForm({
    resolver: valibotResolver(teamRoutes.updateDisplayName.input),
    defaultValues: { displayName },
  });
  return (
    <SettingsForm form={form} onSave={(input) => updateDisplayName(input).unwrap()}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Shown in the inbox on the replies and calls you handle."
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
      />
    </SettingsForm>
  );
}
