import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, useItem } from '../../../data';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  Banner,
  ErrorState,
  HtmlView,
  LoadingState,
  Screen,
  Separator,
  spacing,
} from '../../../ui';
import { EmailHeader } from './email-header';
import { ForgedSenderWarning } from './forged-sender-warning';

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
      <HtmlView html={data.html} title="Formatted email" style={styles.html} />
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
