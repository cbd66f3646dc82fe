import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { createThemedStyles, ForceDarkTheme, spacing } from '../../../ui';

const MAX_WIDTH = 440;

function CallBackdrop({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.backdrop}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.xxl },
      ]}
    >
      <StatusBar style="light" />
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
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingHorizontal: spacing.lg,
  },
}));
