import { parseContactAddress } from '@inbox/core/fields/contact-addresses';
import { decodePercentEscapes } from '@inbox/core/rules/typed-text';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
import { useAddressMenu } from '../timeline/use-address-menu';
import { EmailHeader } from './email-header';
import { ForgedSenderWarning } from './forged-sender-warning';

const ADDRESS_LINK = /^(?:mailto|tel):([^?]*)/i;

function EmailDocument({ html }: { html: string }): ReactNode {
  const { addressMenu, showAddressMenu } = useAddressMenu();

  function openLink(url: string): void {
    const address = parseContactAddress(decodePercentEscapes(ADDRESS_LINK.exec(url)?.[1] ?? ''));
    // The system's apps would call or write from the user's personal number or address.
    if (address) showAddressMenu(address);
    else openExternalUrl(url);
  }

  return (
    <>
      <HtmlView html={html} title="Formatted email" style={styles.html} onLinkPress={openLink} />
      {addressMenu}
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
        <ScrollView style={styles.header} contentContainerStyle={styles.headerContent}>
          <EmailHeader item={item} />
          {item.email?.mayBeForged && <ForgedSenderWarning />}
        </ScrollView>
      )}
      <Separator />
      <FormattedBody itemId={itemId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Many recipients or large text must leave room for the email.
  header: { flexGrow: 0, maxHeight: '40%' },
  headerContent: { gap: spacing.md, padding: spacing.lg },
  html: { flex: 1 },
});
