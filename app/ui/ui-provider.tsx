import { Toaster } from 'burnt/web';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SnackbarProvider } from './snackbar';
import { useTheme } from './theme';

/** Mounts the contexts and overlays that the primitives depend on. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <SnackbarProvider>{children}</SnackbarProvider>
          <Toaster
            position="top-center"
            theme={scheme}
            toastOptions={{ style: { pointerEvents: 'none' } }}
          />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
