import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Chip, spacing } from '../../ui';

interface AreaCodeSuggestionsProps {
  areaCodes: string[];
  onSelect: (areaCode: string) => void;
}

/** Shown in place of an empty list of numbers. */
export function AreaCodeSuggestions({ areaCodes, onSelect }: AreaCodeSuggestionsProps): ReactNode {
  if (areaCodes.length === 0) {
    return (
      <Banner
        tone="neutral"
        message="None are available right now. Try the other kind of number."
      />
    );
  }
  return (
    <>
      <Banner tone="neutral" message="That area code has no numbers right now. These do:" />
      <View style={styles.chips}>
        {areaCodes.map((areaCode) => (
          <Chip key={areaCode} label={areaCode} onPress={() => onSelect(areaCode)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
