import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, radii, spacing } from './tokens';

const SLIDE_DISTANCE = 96;
const SLIDE_DURATION_MS = 250;

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** iOS only: called once the closing animation has finished. */
  onDismiss?: () => void;
  /** Set to false for children that span the sheet, such as `ListRow`s. */
  isPadded?: boolean;
}

/** Slides up while the modal fades in. The modal's own slide animation would move the backdrop. */
function SheetPanel({ onClose, children }: Pick<SheetProps, 'onClose' | 'children'>): ReactNode {
  const styles = useStyles();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);
  return (
    <Animated.View
      style={[styles.sheet, { transform: [{ translateY }] }]}
      onAccessibilityEscape={onClose}
    >
      {children}
    </Animated.View>
  );
}

/** A modal bottom sheet that fits its content, scrolls when taller, and avoids the keyboard. */
export function Sheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  isPadded = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <SheetPanel onClose={onClose}>
          <View style={styles.header}>
            <Text role="heading" variant="headline" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              isPadded && styles.padded,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingStart: spacing.lg,
  },
  title: { flex: 1 },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
