import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Item } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useIsReadOnly } from '../../../data';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { Button, MenuButton, spacing, type MenuAction } from '../../../ui';
import { useDownload } from '../../attachments/use-download';
import { getReplyAddressing, getReplyAllCc } from '../addressing';
import { useTimelineActions } from '../timeline/timeline-actions';

const BUTTON_PROPS = { variant: 'plain', size: 'compact' } as const;

function OriginalEmailMenu({ rawFileId }: { rawFileId: string }): ReactNode {
  const { isDownloading, downloadFile } = useDownload();
  const downloadAction: MenuAction = {
    label: 'Download the original',
    subtitle: 'The email exactly as it arrived',
    icon: 'download-outline',
    onPress: () => downloadFile({ url: getFileUrl(rawFileId), name: 'original.eml' }),
  };
  return (
    <MenuButton
      icon="ellipsis-horizontal"
      label="Email options"
      iconSize={18}
      color="secondaryText"
      isDisabled={isDownloading}
      menuTitle="This email"
      actions={[downloadAction]}
    />
  );
}

/** The actions on an inbound email. */
export function EmailActions({ item }: { item: Item }): ReactNode {
  const navigation = useAppNavigation();
  const { startReply } = useTimelineActions();
  const canReply = !useIsReadOnly();
  const replyAllCc = getReplyAllCc(item, useBusiness().senderAddresses);
  const rawFileId = item.email?.rawFileId;
  const replyWithCc = (cc: string[]): void =>
    startReply('email', { ...getReplyAddressing(item), cc });
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {canReply && <Button label="Reply" onPress={() => replyWithCc([])} {...BUTTON_PROPS} />}
        {canReply && replyAllCc.length > 0 && (
          <Button label="Reply all" onPress={() => replyWithCc(replyAllCc)} {...BUTTON_PROPS} />
        )}
        {item.email?.hasHtml && (
          <Button
            label="View formatted"
            onPress={() => navigation.navigate('FormattedEmail', { itemId: item.id })}
            {...BUTTON_PROPS}
          />
        )}
      </View>
      {rawFileId && <OriginalEmailMenu rawFileId={rawFileId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
