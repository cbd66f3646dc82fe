import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type ScreenProps } from './screen';
import { Separator } from './separator';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, spacing } from './tokens';

/** Keeps the hint or error under the focused field visible above the keyboard. */
const FIELD_MESSAGE_OFFSET = 56;

interface FormScreenProps extends Pick<ScreenProps, 'background' | 'edges' | 'children'> {
  /** Pinned to the bottom of the screen, and above the keyboard while it is open. */
  footer?: ReactNode;
}

/** A scrolling column of fields or list sections that keeps the focused field visible. */
export function FormScreen({
  background = 'groupedBackground',
  edges,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen background={background} edges={edges}>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_MESSAGE_OFFSET + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom: insets.bottom }]}
      >
        <View style={[styles.column, styles.body]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom, backgroundColor: colors[background] }}
        >
          <Separator />
          <View
            style={[styles.column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  body: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
