import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { createThemedStyles, ForceDarkTheme, spacing } from '../../../ui';

const MAX_WIDTH = 440;

function CallBackdrop({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The part of a call screen that scrolls. Answer and Hang up go outside it, and stay in view. */
export function CallScrollView({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

/** Covers the whole app, open sheets included. `onBack` handles Android's back button. */
export function CallOverlay({
  onBack,
  children,
}: PropsWithChildren<{ onBack: () => void }>): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  // Deactivation rejects if the system refused the wake lock, or Android's activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const content = (
    <ForceDarkTheme>
      <CallBackdrop>{children}</CallBackdrop>
    </ForceDarkTheme>
  );

  // iOS does not present a Modal while another one is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal aria-label="Call" statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      {content}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.background },
  column: {
    flex: 1,
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.sm },
}));
