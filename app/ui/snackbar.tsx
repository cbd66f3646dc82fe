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
/** Clears the tab bar. */
const BOTTOM_OFFSET = 112;

export interface SnackbarOptions {
  message: string;
  action?: Action;
}

type ShowSnackbar = (options: SnackbarOptions) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);
const SetInsetContext = createContext<((inset: number) => void) | null>(null);

/** Returns a function that shows a sentence and an optional action, such as Undo. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor.');
  return showSnackbar;
}

/** Keeps snackbars above the bottom `inset` points of the window, unless `inset` is null. */
export function useSnackbarInset(inset: number | null): void {
  const setInset = use(SetInsetContext);
  if (!setInset) throw new Error('useSnackbarInset requires a SnackbarProvider ancestor.');
  useEffect(() => {
    if (inset === null) return;
    setInset(inset);
    return () => setInset(0);
  }, [inset, setInset]);
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [options, setOptions] = useState<SnackbarOptions | null>(null);
  const [inset, setInset] = useState(0);

  useEffect(() => {
    if (!options) return;
    AccessibilityInfo.announceForAccessibility(options.message);
    const timer = setTimeout(() => setOptions(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [options]);

  return (
    <SnackbarContext value={setOptions}>
      <SetInsetContext value={setInset}>{children}</SetInsetContext>
      {options && (
        <ForceDarkTheme>
          <Snackbar {...options} inset={inset} onClose={() => setOptions(null)} />
        </ForceDarkTheme>
      )}
    </SnackbarContext>
  );
}

interface SnackbarProps extends SnackbarOptions {
  inset: number;
  onClose: () => void;
}

function Snackbar({ message, action, inset, onClose }: SnackbarProps): ReactNode {
  const styles = useStyles();
  const bottom = Math.max(useSafeAreaInsets().bottom + BOTTOM_OFFSET, inset + spacing.sm);
  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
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
