import { parseContactAddress } from '@inbox/core/fields/contact-addresses';
import { decodePercentEscapes } from '@inbox/core/rules/phone-numbers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, useItem } from '../../../data';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  Banner,
  ErrorState,
  HtmlView,
  LoadingState,
  openExternalUrl,
  Screen,
  Separator,
  spacing,
} from '../../../ui';
import { AddressMenu } from '../timeline/address-menu';
import { EmailHeader } from './email-header';
import { ForgedSenderWarning } from './forged-sender-warning';

const ADDRESS_LINK = /^(?:mailto|tel):([^?]*)/i;

function EmailDocument({ html }: { html: string }): ReactNode {
  const [addressMenu, setAddressMenu] = useState({ address: '', isVisible: false });

  function openLink(url: string): void {
    const address = parseContactAddress(decodePercentEscapes(ADDRESS_LINK.exec(url)?.[1] ?? ''));
    // The system's apps would call or write from the user's personal number or address.
    if (address) setAddressMenu({ address, isVisible: true });
    else openExternalUrl(url);
  }

  return (
    <>
      <HtmlView html={html} title="Formatted email" style={styles.html} onLinkPress={openLink} />
      <AddressMenu
        {...addressMenu}
        onClose={() => setAddressMenu({ ...addressMenu, isVisible: false })}
      />
    </>
  );
}

function FormattedBody({ itemId }: { itemId: string }): ReactNode {
  const [remoteImages, setRemoteImages] = useState<'blocked' | 'allowed'>('blocked');
  const { data, error, refetch } = api.useGetEmailHtmlQuery({ id: itemId, remoteImages });
  if (error) return <ErrorState title="This email didn’t load" error={error} onRetry={refetch} />;
  if (!data) return <LoadingState />;
  return (
    <>
      {data.hasRemoteImages && remoteImages === 'blocked' && (
        <Banner
          isFullWidth
          tone="neutral"
          icon="image-outline"
          message="Web pictures are hidden for your privacy."
          action={{ label: 'Show pictures', onPress: () => setRemoteImages('allowed') }}
        />
      )}
      <EmailDocument html={data.html} />
    </>
  );
}

export function FormattedEmailScreen({ route }: RootScreenProps<'FormattedEmail'>): ReactNode {
  const { itemId } = route.params;
  const item = useItem(itemId);
  return (
    <Screen edges={['bottom']}>
      {item && (
        <View style={styles.header}>
          <EmailHeader item={item} />
          {item.email?.mayBeForged && <ForgedSenderWarning />}
        </View>
      )}
      <Separator />
      <FormattedBody itemId={itemId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg },
  html: { flex: 1 },
});
