import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useIsOnline } from '../../data';
import { TabHeader } from '../../navigation/tab-header';
import { Banner, MAX_BAR_FONT_SCALE, Screen, SegmentedControl, spacing, Text } from '../../ui';
import { useCallsDisabledReason } from '../calls/use-start-call';
import { OfflineBanner } from '../inbox/offline-banner';
import { ContactSearch } from './contact-search';
import { DialPad } from './dial-pad';
import { RecentCalls } from './recent-calls';

const SECTIONS = [
  { value: 'keypad', label: 'Keypad' },
  { value: 'recents', label: 'Recents' },
  { value: 'contacts', label: 'Contacts' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

function CallsDisabledBanner(): ReactNode {
  const reason = useCallsDisabledReason();
  const isOnline = useIsOnline();
  if (reason === null) return null;
  if (!isOnline) return <OfflineBanner message={reason} />;
  return <Banner isFullWidth tone="warning" message={reason} />;
}

export function DialerScreen(): ReactNode {
  const { number } = useBusiness();
  const [section, setSection] = useState<Section>('keypad');
  const [dialedKeys, setDialedKeys] = useState('');
  return (
    <Screen edges={['top']} isCentered>
      <TabHeader title="Dialer">
        <Text
          variant="callout"
          color="secondaryText"
          align="right"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.number}
        >
          From {formatPhoneNumber(number)}
        </Text>
      </TabHeader>
      <View style={styles.sections}>
        <SegmentedControl label="Dialer" options={SECTIONS} value={section} onChange={setSection} />
      </View>
      <CallsDisabledBanner />
      {section === 'keypad' && <DialPad keys={dialedKeys} onChangeKeys={setDialedKeys} />}
      {section === 'recents' && <RecentCalls />}
      {section === 'contacts' && <ContactSearch />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: { flexShrink: 1, marginEnd: spacing.sm },
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
