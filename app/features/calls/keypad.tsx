import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, Text, Touchable } from '../../ui';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['*', '0', '#'],
];
const LETTERS_BY_DIGIT = ['+', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
/** The accessibility labels of the keys without letters. */
const KEY_LABELS: Record<string, string> = { 0: '0', 1: '1', '*': 'Star', '#': 'Pound' };

const KEY_WIDTH = 76;
const MIN_REGULAR_KEY_HEIGHT = 56;
/** The height that the rest of the Dialer needs, with the gaps between five rows of keys. */
const RESERVED_HEIGHT = 420;

export const KEYPAD_WIDTH = 3 * KEY_WIDTH + 2 * spacing.xl;

interface KeypadLayout {
  keySize: { width: number; height: number };
  rowGap: number;
  isCompact: boolean;
}

/** Keys are round on a tall phone, and flatten on a short one so that all of them stay in view. */
export function useKeypadLayout(): KeypadLayout {
  const availableHeight = (useWindowDimensions().height - RESERVED_HEIGHT) / 5;
  const height = Math.max(MIN_TOUCH_SIZE, Math.min(KEY_WIDTH, availableHeight));
  const isCompact = height < MIN_REGULAR_KEY_HEIGHT;
  return { keySize: { width: KEY_WIDTH, height }, rowGap: isCompact ? 6 : spacing.md, isCompact };
}

interface KeypadProps {
  onPressKey: (key: string) => void;
  /** Makes a long press on 0 enter "+". */
  allowsPlus?: boolean;
}

export function Keypad({ onPressKey, allowsPlus = false }: KeypadProps): ReactNode {
  const styles = useStyles();
  const { keySize, rowGap, isCompact } = useKeypadLayout();

  function pressKey(key: string): void {
    void selectionAsync();
    onPressKey(key);
  }

  function renderKey(key: string): ReactNode {
    const letters = key === '0' && !allowsPlus ? '' : LETTERS_BY_DIGIT[Number(key)];
    return (
      <Touchable
        key={key}
        aria-label={KEY_LABELS[key] ?? `${key} ${letters}`}
        onPress={() => pressKey(key)}
        onLongPress={letters === '+' ? () => pressKey('+') : undefined}
        style={[styles.key, keySize]}
      >
        <Text allowFontScaling={false} style={isCompact ? styles.compactDigit : styles.digit}>
          {key}
        </Text>
        {letters !== undefined && (
          <Text allowFontScaling={false} weight="600" color="secondaryText" style={styles.letters}>
            {letters}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, { rowGap }]}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join('')} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { width: KEYPAD_WIDTH, alignSelf: 'center' },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  digit: { fontSize: 28, lineHeight: 30 },
  compactDigit: { fontSize: 22, lineHeight: 24 },
  letters: { height: 12, fontSize: 10, lineHeight: 12, letterSpacing: 1.5 },
}));
