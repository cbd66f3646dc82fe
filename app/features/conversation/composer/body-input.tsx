import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { DraftChannel } from '../../../data';
import { useIsCompactLayout } from '../../../navigation/use-is-compact-layout';
import { AUTO_GROW_STYLE, MIN_TOUCH_SIZE, spacing, typography } from '../../../ui';
import { ComposerInput } from './composer-input';
import { insertAtCursor, type Selection } from './insert-at-cursor';
import { SavedReplyButton } from './saved-reply-button';

const MAX_LINE_COUNT = 5;
/** Five lines of the largest text would not fit above the keyboard. */
const MAX_WINDOW_FRACTION = 0.25;
const { lineHeight: LINE_HEIGHT } = typography.body;
const VERTICAL_PADDING = (MIN_TOUCH_SIZE - LINE_HEIGHT) / 2;

const PLACEHOLDERS: Record<DraftChannel, { long: string; short: string }> = {
  sms: { long: 'Text message', short: 'Text' },
  email: { long: 'Email message', short: 'Email' },
  note: { long: 'Private note, never sent', short: 'Private note' },
};

interface BodyInputProps {
  channel: DraftChannel;
  value: string;
  autoFocus: boolean;
  inputRef: RefObject<TextInput | null>;
  onChange: (body: string) => void;
  onFocus: () => void;
}

/** The growing message field, with the saved reply picker that inserts at its cursor. */
export function BodyInput({
  channel,
  value,
  inputRef,
  onChange,
  ...inputProps
}: BodyInputProps): ReactNode {
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const placeholder = PLACEHOLDERS[channel][useIsCompactLayout() ? 'short' : 'long'];
  const selectionRef = useRef<Selection>(null);
  // Controlled only until the next event, because a controlled selection makes typing jump.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  const isNote = channel === 'note';
  const maxHeight = Math.min(
    MAX_LINE_COUNT * LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING,
    MAX_WINDOW_FRACTION * windowHeight,
  );

  const insertSavedReply = useLatestCallback((body: string) => {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const { text, cursorIndex } = insertAtCursor(value, selection, body);
    const cursor = { start: cursorIndex, end: cursorIndex };
    selectionRef.current = cursor;
    onChange(text);
    setForcedSelection(cursor);
  });

  return (
    <View style={[styles.row, isNote && styles.noteRow]}>
      <ComposerInput
        ref={inputRef}
        multiline
        aria-label={isNote ? 'Private note' : 'Message'}
        placeholder={placeholder}
        value={value}
        selection={
          forcedSelection && forcedSelection.end <= value.length ? forcedSelection : undefined
        }
        style={[styles.input, AUTO_GROW_STYLE, { maxHeight }]}
        onChangeText={(body) => {
          setForcedSelection(undefined);
          onChange(body);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        {...inputProps}
      />
      {!isNote && <SavedReplyButton onPick={insertSavedReply} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  noteRow: { paddingEnd: spacing.lg },
  input: { flex: 1, minWidth: 0, paddingVertical: VERTICAL_PADDING, lineHeight: LINE_HEIGHT },
});
