import type { DnsRecord, RecordPurpose, RecordStatus } from '@inbox/core/contract/addresses';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Card,
  copyText,
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
  type Tone,
} from '../../ui';

const TITLES: Record<RecordPurpose, string> = {
  ownership: 'Prove it’s yours',
  dkim: 'Sign your mail',
  mx: 'Receive mail',
  spf: 'Allow sending',
};

const STATUS_BADGES: Record<RecordStatus, { label: string; tone: Tone }> = {
  found: { label: 'Found', tone: 'success' },
  missing: { label: 'Not found', tone: 'neutral' },
  different: { label: 'Needs a change', tone: 'warning' },
  unknown: { label: 'Couldn’t check', tone: 'neutral' },
};

const REPLACE_VALUE_HINT = 'This host has a different value. Replace it with the one below.';
const CHANGE_HINTS: Record<RecordPurpose, string> = {
  ownership: REPLACE_VALUE_HINT,
  dkim: REPLACE_VALUE_HINT,
  mx: 'This replaces your current MX records, and moves all of this domain’s mail here.',
  spf: 'Edit the record that starts with v=spf1, and don’t add a second one. The value below keeps your current senders.',
};

interface CopyFieldProps {
  label: string;
  value: string;
  recordTitle: string;
}

function CopyField({ label, value, recordTitle }: CopyFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${recordTitle}: copy ${label.toLowerCase()} ${value}`}
      style={styles.field}
      onPress={() => void copyText(value, `${label} copied`)}
    >
      <View style={styles.fieldText}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text variant="callout" numberOfLines={3}>
          {value}
        </Text>
      </View>
      <Icon name="copy-outline" size={20} color="accent" />
    </Touchable>
  );
}

export function DnsRecordCard({ record }: { record: DnsRecord }): ReactNode {
  const styles = useStyles();
  const { purpose, type, priority, status } = record;
  const title = TITLES[purpose];
  return (
    <Card>
      <View style={styles.header}>
        <View>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="callout" color="secondaryText">
            {priority === null ? `${type} record` : `${type} record, priority ${priority}`}
          </Text>
        </View>
        <Badge {...STATUS_BADGES[status]} />
      </View>
      {status === 'different' && (
        <Text variant="callout" color="warning">
          {CHANGE_HINTS[purpose]}
        </Text>
      )}
      <CopyField label="Host" value={record.relativeHost} recordTitle={title} />
      <CopyField label="Value" value={record.value} recordTitle={title} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  fieldText: { flex: 1 },
}));
