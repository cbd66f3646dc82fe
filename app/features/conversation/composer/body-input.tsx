import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import type { DraftChannel } from '../../../data';
import { IconButton, MIN_TOUCH_SIZE, spacing, typography } from '../../../ui';
import { SavedReplyPicker } from '../../saved-replies/saved-reply-picker';
import { AUTO_GROW_STYLE } from './auto-grow-style';
import { ComposerInput } from './composer-input';
import { insertAtCursor, type Selection } from './insert-at-cursor';

const MAX_LINE_COUNT = 5;
/** Five lines of the largest text would not fit above the keyboard. */
const MAX_WINDOW_FRACTION = 0.25;
const { lineHeight: LINE_HEIGHT } = typography.body;
const VERTICAL_PADDING = (MIN_TOUCH_SIZE - LINE_HEIGHT) / 2;

const PLACEHOLDERS: Record<DraftChannel, string> = {
  sms: 'Text message',
  email: 'Email message',
  note: 'Private note, never sent',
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
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectionRef = useRef<Selection>(null);
  // Controlled only until the next event, because a controlled selection makes typing jump.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  const isNote = channel === 'note';
  const maxHeight = Math.min(
    MAX_LINE_COUNT * LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING,
    MAX_WINDOW_FRACTION * windowHeight,
  );

  function insertSavedReply(body: string): void {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const { text, cursorIndex } = insertAtCursor(value, selection, body);
    const cursor = { start: cursorIndex, end: cursorIndex };
    selectionRef.current = cursor;
    onChange(text);
    setForcedSelection(cursor);
  }

  return (
    <View style={[styles.row, isNote && styles.noteRow]}>
      <ComposerInput
        ref={inputRef}
        multiline
        aria-label={isNote ? 'Private note' : 'Message'}
        placeholder={PLACEHOLDERS[channel]}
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
      {!isNote && (
        <IconButton
          icon="chatbox-ellipses-outline"
          label="Saved replies"
          iconSize={22}
          color="secondaryText"
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <SavedReplyPicker
        isVisible={isPickerVisible}
        onPick={insertSavedReply}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  noteRow: { paddingEnd: spacing.lg },
  input: { flex: 1, minWidth: 0, paddingVertical: VERTICAL_PADDING, lineHeight: LINE_HEIGHT },
});
