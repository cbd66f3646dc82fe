import { valibotResolver } from '@hookform/resolvers/valibot';
import { workspaceRoutes } from '@inbox/core/contract/workspace';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { api, useBusiness } from '../../data';
import { FieldMessage, FormTextField, Text } from '../../ui';
import { SettingsForm } from './settings-form';
import { TimeZoneField } from './time-zone-field';

const detailsSchema = v.required(workspaceRoutes.updateWorkspace.input);

export function BusinessDetailsScreen(): ReactNode {
  const { name, timeZone } = useBusiness().workspace;
  const [updateWorkspace] = api.useUpdateWorkspaceMutation();
  const form = useForm({
    resolver: valibotResolver(detailsSchema),
    defaultValues: { name, timeZone },
  });
  return (
    <SettingsForm form={form} onSave={(input) => updateWorkspace(input).unwrap()}>
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        hint="If you change it, check your greeting, auto-replies and signature too."
        autoCapitalize="words"
      />
      <Text role="heading" variant="callout" weight="600">
        Time zone
      </Text>
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <>
            <FieldMessage error={fieldState.error?.message} />
            <TimeZoneField value={field.value} onChange={field.onChange} />
          </>
        )}
      />
    </SettingsForm>
  );
}
