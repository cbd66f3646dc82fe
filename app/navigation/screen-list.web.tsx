import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * In a browser, a covered screen has `display: none`. FlashList would measure its rows there as
 * 0 px tall, and could stay blank afterward. A hidden Activity suspends the effects that measure.
 * FlashList throws if a row is removed before it has been laid out again, so new props wait.
 */
export function ScreenList<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactNode {
  const isFocused = useIsFocused();
  const [isLaidOut, setIsLaidOut] = useState(true);
  const [listProps, setListProps] = useState(props);
  if (isLaidOut && !isFocused) setIsLaidOut(false);
  else if (isLaidOut && listProps !== props) setListProps(props);

  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <View style={styles.container} onLayout={() => setIsLaidOut(true)}>
        <FlashList {...listProps} />
      </View>
    </Activity>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
