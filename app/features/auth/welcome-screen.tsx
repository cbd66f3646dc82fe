import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import appIcon from '../../assets/icon.png';
import { useSession } from '../../data';
import type { EntryScreenProps } from '../../navigation/routes';
import {
  Banner,
  Button,
  createThemedStyles,
  FormScreen,
  Icon,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  Text,
} from '../../ui';

const FEATURES = [
  {
    icon: 'call',
    title: 'A number for your business',
    description: 'Local or toll-free, on this phone. Your own number stays private.',
  },
  {
    icon: 'file-tray-full',
    title: 'One inbox for everything',
    description: 'Calls, texts and email together, and voicemail you can read.',
  },
  {
    icon: 'moon',
    title: 'An answer after hours',
    description: 'Customers still hear back from you when you’re closed.',
  },
] as const;

function FeatureRow({ icon, title, description }: (typeof FEATURES)[number]): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.feature}>
      <View style={styles.featureIcon}>
        <Icon name={icon} color="accent" />
      </View>
      <View style={styles.fill}>
        <Text variant="headline">{title}</Text>
        <Text variant="callout" color="secondaryText">
          {description}
        </Text>
      </View>
    </View>
  );
}

export function WelcomeScreen({ navigation }: EntryScreenProps<'Start'>): ReactNode {
  const styles = useStyles();
  const { hasExpired } = useSession();
  const footer = (
    <>
      <Button
        label="Create an account"
        variant={hasExpired ? 'secondary' : 'primary'}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => navigation.navigate('SignUp')}
      />
      <View style={styles.alternatives}>
        <Button
          label="Sign in"
          variant={hasExpired ? 'primary' : 'secondary'}
          maxFontScale={MAX_BAR_FONT_SCALE}
          style={styles.fill}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          label="Join a team"
          variant="secondary"
          maxFontScale={MAX_BAR_FONT_SCALE}
          style={styles.fill}
          onPress={() => navigation.navigate('JoinTeam')}
        />
      </View>
    </>
  );
  return (
    <FormScreen background="background" edges={['top']} footer={footer}>
      {hasExpired && (
        <Banner tone="warning" message="You were signed out. Sign in to keep getting calls." />
      )}
      <View style={styles.content}>
        <View style={styles.brand}>
          <Image aria-hidden source={appIcon} style={styles.appIcon} />
          <Text role="heading" variant="largeTitle" align="center">
            Business Phone Inbox
          </Text>
        </View>
        {FEATURES.map((feature) => (
          <FeatureRow key={feature.title} {...feature} />
        ))}
      </View>
    </FormScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 340,
  },
  brand: { alignItems: 'center', gap: spacing.lg, marginBottom: spacing.sm },
  appIcon: { width: 80, height: 80, borderRadius: radii.card },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  featureIcon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSoft,
  },
  fill: { flex: 1 },
  alternatives: { flexDirection: 'row', gap: spacing.sm },
}));
