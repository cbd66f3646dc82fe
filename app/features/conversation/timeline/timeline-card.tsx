import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Card, createThemedStyles, MAX_CONTENT_WIDTH } from '../../../ui';

/** The outlined frame of an email or a voicemail. */
export function TimelineCard({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <Card style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '96%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderColor: colors.separator,
  },
}));
