import { isDialable } from '@inbox/core/rules/phone-numbers';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui';
import type { Customer } from '../addressing';
import { AddressPicker } from './address-picker';
import { ChannelTabs } from './channel-tabs';
import { SegmentCount } from './segment-count';
import type { ComposerState } from './use-composer';

interface ComposerToolbarProps extends PropsWithChildren {
  composer: ComposerState;
  customer: Customer;
  canAddNote: boolean;
}

/** The channel tabs, the recipient and a text's segment count. */
export function ComposerToolbar({
  composer: { channel, draft, selectChannel, updateDraft },
  customer,
  canAddNote,
  children,
}: ComposerToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <View style={styles.fields}>
        <ChannelTabs canAddNote={canAddNote} value={channel} onChange={selectChannel} />
        {channel !== 'note' && draft.to !== undefined && (
          <AddressPicker
            label="To"
            value={draft.to}
            options={channel === 'sms' ? customer.phones.filter(isDialable) : customer.emails}
            onChange={(to) => updateDraft({ to, replyToItemId: undefined })}
          >
            {channel === 'sms' && <SegmentCount body={draft.body} />}
          </AddressPicker>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingStart: spacing.md, paddingEnd: spacing.sm },
  fields: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
