import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles, useTheme, type ColorName } from './theme';
import { radii } from './tokens';

interface AvatarProps {
  /** A name with no word that starts with a letter, such as a phone number, shows a person icon. */
  name?: string | null;
  size?: number;
  background?: ColorName;
  badgeIcon?: IconName;
  badgeColor?: ColorName;
}

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function Avatar({
  name,
  size = 48,
  background = 'fill',
  badgeIcon,
  badgeColor = 'secondaryText',
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initials === '' ? (
        <Icon name="person" size={size * 0.46} color="secondaryText" />
      ) : (
        <Text
          allowFontScaling={false}
          weight="600"
          color="secondaryText"
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      )}
      {badgeIcon && (
        <View style={[styles.circle, styles.badge]}>
          <Icon name={badgeIcon} size={13} color={badgeColor} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  badge: {
    position: 'absolute',
    end: -4,
    bottom: -4,
    width: 22,
    height: 22,
    backgroundColor: colors.background,
  },
}));
