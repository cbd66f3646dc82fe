import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type Action } from './button';
import { Text } from './text';
import { createThemedStyles, ForceDarkTheme } from './theme';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, radii, spacing } from './tokens';

const DURATION_MS = 6000;
/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 112;

export interface SnackbarOptions {
  message: string;
  action?: Action;
}

type ShowSnackbar = (options: SnackbarOptions) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Returns a function that shows a sentence and an optional action, such as Undo. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor.');
  return showSnackbar;
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [options, setOptions] = useState<SnackbarOptions | null>(null);

  useEffect(() => {
    if (!options) return;
    AccessibilityInfo.announceForAccessibility(options.message);
    const timer = setTimeout(() => setOptions(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [options]);

  return (
    <SnackbarContext value={setOptions}>
      {children}
      {options && (
        <ForceDarkTheme>
          <Snackbar {...options} onClose={() => setOptions(null)} />
        </ForceDarkTheme>
      )}
    </SnackbarContext>
  );
}

function Snackbar({
  message,
  action,
  onClose,
}: SnackbarOptions & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View style={styles.bar}>
        <Text role="status" variant="callout" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="compact"
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, padding: spacing.md },
}));
