import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { typography } from '../../../ui';
import { Keypad } from '../keypad';
import { CallText } from './call-text';

const MAX_VISIBLE_DIGIT_COUNT = 15;

/** The keypad of an active call, under the digits that it has sent. */
export function ToneKeypad({ onSendDigit }: { onSendDigit: (digit: string) => void }): ReactNode {
  const [sentDigits, setSentDigits] = useState('');

  function sendDigit(digit: string): void {
    onSendDigit(digit);
    setSentDigits((digits) => (digits + digit).slice(-MAX_VISIBLE_DIGIT_COUNT));
  }

  return (
    <>
      <CallText variant="title" weight="400" style={styles.sentDigits}>
        {sentDigits}
      </CallText>
      <Keypad onPressKey={sendDigit} />
    </>
  );
}

const styles = StyleSheet.create({ sentDigits: { minHeight: typography.title.lineHeight } });
