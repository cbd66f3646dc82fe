import { isDialable } from '@inbox/core/rules/phone-numbers';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftChannel } from '../../../data';
import { spacing } from '../../../ui';
import type { Customer } from '../addressing';
import { AddressPicker } from './address-picker';
import { ChannelTabs } from './channel-tabs';
import { SegmentCount } from './segment-count';
import type { ComposerState } from './use-composer';

interface ComposerToolbarProps extends PropsWithChildren {
  composer: ComposerState;
  customer: Customer;
  channels: DraftChannel[];
}

/** The channel tabs and, for a text, its recipient and segment count. */
export function ComposerToolbar({
  composer: { channel, draft, selectChannel, updateDraft },
  customer,
  channels,
  children,
}: ComposerToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <View style={styles.fields}>
        <ChannelTabs channels={channels} value={channel} onChange={selectChannel} />
        {channel === 'sms' && draft.to !== undefined && (
          <AddressPicker
            label="To"
            value={draft.to}
            options={customer.phones.filter(isDialable)}
            onChange={(to) => updateDraft({ to })}
          >
            <SegmentCount body={draft.body} />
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
