import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../data';
import { Button, Card, copyText, Icon, IconButton, spacing, Text } from '../../ui';
import type { IconName } from '../../ui';
import { shareBusiness } from '../settings/share-business';

interface CopyRowProps {
  icon: IconName;
  noun: 'Number' | 'Address';
  value: string;
}

function CopyRow({ icon, noun, value }: CopyRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="secondaryText" />
      <Text selectable weight="500" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="copy-outline"
        iconSize={20}
        label={`Copy ${noun.toLowerCase()}`}
        onPress={() => copyText(value, `${noun} copied`)}
      />
    </View>
  );
}

export function ShareCard(): ReactNode {
  const business = useBusiness();
  return (
    <Card background="accentSoft" style={styles.card}>
      <Text role="heading" variant="headline">
        Share your number and address
      </Text>
      <View>
        <CopyRow icon="call-outline" noun="Number" value={formatPhoneNumber(business.number)} />
        <CopyRow icon="mail-outline" noun="Address" value={business.address} />
      </View>
      <Button label="Share" icon="share-outline" onPress={() => shareBusiness(business)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginEnd: -spacing.md },
  value: { flex: 1, minWidth: 0 },
});
