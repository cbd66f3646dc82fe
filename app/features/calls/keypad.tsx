import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, spacing, Text, Touchable } from '../../ui';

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
const MIN_KEY_HEIGHT = 44;
/** The height that the rest of the Dialer needs, with the gaps between five rows of keys. */
const RESERVED_HEIGHT = 420;

export const KEYPAD_WIDTH = 3 * KEY_WIDTH + 2 * spacing.xl;

/** Keys are round on a tall phone, and flatten on a short one so that all of them stay in view. */
export function useKeySize(): { width: number; height: number } {
  const availableHeight = (useWindowDimensions().height - RESERVED_HEIGHT) / 5;
  return {
    width: KEY_WIDTH,
    height: Math.max(MIN_KEY_HEIGHT, Math.min(KEY_WIDTH, availableHeight)),
  };
}

interface KeypadProps {
  onPressKey: (key: string) => void;
  /** Makes a long press on 0 enter "+". */
  allowsPlus?: boolean;
}

export function Keypad({ onPressKey, allowsPlus = false }: KeypadProps): ReactNode {
  const styles = useStyles();
  const keySize = useKeySize();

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
        <Text allowFontScaling={false} style={styles.digit}>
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
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join('')} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { width: KEYPAD_WIDTH, alignSelf: 'center', gap: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  digit: { fontSize: 28, lineHeight: 30 },
  letters: { height: 12, fontSize: 10, lineHeight: 12, letterSpacing: 1.5 },
}));
