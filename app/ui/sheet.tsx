import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import { spacing } from './tokens';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** iOS only: called once the closing animation has finished. */
  onDismiss?: () => void;
  /** Set to false for children that span the sheet, such as `ListRow`s. */
  isPadded?: boolean;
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
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // "slide" would move the backdrop too.
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <SheetPanel title={title} onClose={onClose}>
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
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
