import type { Item } from '@inbox/core/models/item';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, createThemedStyles, MAX_CONTENT_WIDTH, Separator, spacing } from '../../../ui';
import { AttachmentList } from '../../attachments/attachment-list';
import { CollapsibleText } from './collapsible-text';
import { DisclosureButton } from './disclosure-button';
import { EmailActions } from './email-actions';
import { EmailHeader } from './email-header';
import { ForgedSenderWarning } from './forged-sender-warning';

function QuotedText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={!isExpanded && styles.foldedQuote}>
      <DisclosureButton
        label={isExpanded ? 'Hide quoted text' : 'Show quoted text'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.quote}>
          <CollapsibleText text={text} variant="callout" color="secondaryText" />
        </View>
      )}
    </View>
  );
}

export function EmailCard({ item }: { item: Item }): ReactNode {
  const styles = useStyles();
  const isInbound = item.direction === 'in';
  const body = item.body ?? '';
  const quotedText = item.quotedText ?? '';
  return (
    <Card
      style={[styles.card, !isInbound && styles.outbound, item.sendAt !== null && styles.scheduled]}
    >
      <View style={styles.content}>
        <EmailHeader item={item} />
        {item.email?.mayBeForged && <ForgedSenderWarning />}
        {body !== '' && (
          <CollapsibleText text={body} color={item.autoReply ? 'secondaryText' : 'text'} />
        )}
        {quotedText !== '' && <QuotedText text={quotedText} />}
        <AttachmentList item={item} />
      </View>
      {isInbound && (
        <>
          <Separator />
          <EmailActions item={item} />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '96%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderColor: colors.separator,
    gap: 0,
    padding: 0,
  },
  outbound: {
    alignSelf: 'flex-end',
    borderColor: colors.accentSoft,
    backgroundColor: colors.accentSoft,
  },
  scheduled: {
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  // Offsets the blank part of the button's 44 pt target.
  foldedQuote: { marginBottom: -spacing.md },
  quote: { paddingStart: spacing.md, borderStartWidth: 2, borderColor: colors.separator },
}));
