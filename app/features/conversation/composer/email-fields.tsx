import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, type DraftEditor } from '../../../data';
import { spacing } from '../../../ui';
import { AddressPicker } from './address-picker';
import { CcField } from './cc-field';

/** The Cc and From of an email draft, when there is something to choose. */
export function EmailFields({ draft, updateDraft }: Omit<DraftEditor, 'clearDraft'>): ReactNode {
  const { address, senderAddresses } = useBusiness();
  return (
    <View style={styles.fields}>
      {draft.cc.length > 0 && (
        <CcField addresses={draft.cc} onChange={(cc) => updateDraft({ cc })} />
      )}
      {senderAddresses.length > 1 && (
        <AddressPicker
          label="From"
          value={draft.from ?? address}
          options={senderAddresses}
          onChange={(from) => updateDraft({ from })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { paddingHorizontal: spacing.lg } });
