import { MAX_CONTACT_ADDRESS_COUNT, type ContactDetails } from '@inbox/core/contract/contacts';
import type { AddressField } from '@inbox/core/fields/contact-addresses';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, FormTextField, IconButton, spacing } from '../../ui';
import type { Editor } from '../editing/use-editor';
import type { ContactFormValues } from './contact-form';

const FIELD_OPTIONS = {
  phones: { label: 'Phone', addLabel: 'Add another phone', inputMode: 'tel' },
  emails: { label: 'Email', addLabel: 'Add another email', inputMode: 'email' },
} as const;

interface AddressFieldsProps {
  editor: Editor<ContactFormValues, ContactDetails>;
  field: AddressField;
}

export function AddressFields({
  editor: { form, isEditable },
  field,
}: AddressFieldsProps): ReactNode {
  const { fields: rows, append, remove } = useFieldArray({ control: form.control, name: field });
  const { label, addLabel, inputMode } = FIELD_OPTIONS[field];
  return (
    <View style={styles.group}>
      {rows.map((row, index) => {
        const rowLabel = index === 0 ? label : `${label} ${index + 1}`;
        return (
          <FormTextField
            key={row.id}
            control={form.control}
            name={`${field}.${index}.address`}
            label={rowLabel}
            inputMode={inputMode}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            readOnly={!isEditable}
            trailing={
              isEditable &&
              rows.length > 1 && (
                <IconButton
                  icon="remove-circle-outline"
                  color="danger"
                  label={`Remove ${rowLabel}`}
                  onPress={() => remove(index)}
                />
              )
            }
          />
        );
      })}
      {isEditable && rows.length < MAX_CONTACT_ADDRESS_COUNT && (
        <Button
          label={addLabel}
          icon="add"
          variant="plain"
          size="compact"
          style={styles.addButton}
          onPress={() => append({ address: '' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
