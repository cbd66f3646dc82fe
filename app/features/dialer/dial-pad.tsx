import {
  applyDialEdit,
  formatDialKeys,
  parsePastedKeys,
  toDialKeys,
} from '@inbox/core/rules/dial-input';
import { isEmergencyNumber } from '@inbox/core/rules/phone-numbers';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  Text,
  Touchable,
  typography,
  useTheme,
} from '../../ui';
import { Keypad, KEYPAD_WIDTH, useKeypadLayout } from '../calls/keypad';
import { useCallsDisabledReason, useDialNumber } from '../calls/use-start-call';
import { useDialedContact } from './use-dialed-contact';

interface DialPadProps {
  keys: string;
  onChangeKeys: (keys: string) => void;
}

export function DialPad({ keys, onChangeKeys }: DialPadProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { keySize, rowGap } = useKeypadLayout();
  const dialNumber = useDialNumber();
  const areCallsDisabled = useCallsDisabledReason() !== null;
  const contact = useDialedContact(keys);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isEmergency = isEmergencyNumber(keys);
  const canCall = isEmergency || (keys !== '' && !areCallsDisabled);

  function changeKeys(newKeys: string): void {
    setErrorMessage(undefined);
    onChangeKeys(newKeys);
  }

  async function pasteNumber(): Promise<void> {
    // Reading rejects if the user refuses the paste prompt.
    const pastedKeys = parsePastedKeys(await getStringAsync().catch(() => ''));
    if (pastedKeys === '') setErrorMessage('There’s no number to paste. Copy one first.');
    else changeKeys(pastedKeys);
  }

  async function placeCall(): Promise<void> {
    const result = await dialNumber(keys);
    if (result.isPlaced) changeKeys('');
    else setErrorMessage(result.errorMessage);
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.display}>
          <TextInput
            aria-label="Phone number"
            placeholder="Enter a number"
            placeholderTextColor={colors.secondaryText}
            inputMode="none"
            showSoftInputOnFocus={false}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            value={isEmergency ? keys : formatDialKeys(keys)}
            onChangeText={(text) => changeKeys(applyDialEdit(keys, text))}
            onSubmitEditing={() => void placeCall()}
            style={[styles.input, keys === '' && styles.emptyInput]}
          />
          <View style={styles.message}>
            {errorMessage ? (
              <Text
                role="alert"
                aria-live="polite"
                variant="callout"
                color="danger"
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {errorMessage}
              </Text>
            ) : (
              <Text variant="callout" color="secondaryText" numberOfLines={1}>
                {isEmergency ? 'Opens your phone’s dialer' : contact?.name}
              </Text>
            )}
          </View>
        </View>
        <Keypad allowsPlus onPressKey={(key) => changeKeys(toDialKeys(keys + key))} />
      </ScrollView>
      <View style={[styles.actions, { marginVertical: rowGap }]}>
        <Touchable onPress={() => void pasteNumber()} style={[styles.action, keySize]}>
          <Text variant="callout" weight="600" color="accent" maxFontSizeMultiplier={1.6}>
            Paste
          </Text>
        </Touchable>
        <Touchable
          aria-label="Call"
          disabled={!canCall}
          onPress={() => void placeCall()}
          style={[styles.action, styles.call, keySize]}
        >
          <Icon name="call" size={30} color="background" />
        </Touchable>
        <Touchable
          aria-label="Delete"
          disabled={keys === ''}
          onPress={() => changeKeys(keys.slice(0, -1))}
          onLongPress={() => changeKeys('')}
          style={[styles.action, keySize]}
        >
          <Icon name="backspace-outline" size={28} color="secondaryText" />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  display: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  input: {
    height: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: typography.largeTitle.fontSize,
    textAlign: 'center',
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: { fontSize: typography.title.fontSize },
  message: { minHeight: spacing.xl, alignItems: 'center' },
  actions: {
    flexDirection: 'row',
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: KEYPAD_WIDTH,
  },
  action: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  call: { backgroundColor: colors.success },
}));
