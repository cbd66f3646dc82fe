import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Separator } from './separator';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
  /** Draws a border, for a section on the plain background. */
  isOutlined?: boolean;
}

/** A rounded group that draws a separator between its child elements. */
export function ListSection({ title, footer, isOutlined, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="caption"
          weight="600"
          color="secondaryText"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.group, isOutlined && styles.outline]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  group: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  outline: { borderWidth: 1, borderColor: colors.separator },
  footer: { paddingHorizontal: spacing.lg },
}));
