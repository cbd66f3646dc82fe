import type { InboxFilter } from '@inbox/core/models/conversation';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconButton, Screen, SearchField, spacing, Text } from '../../ui';
import { HoursPrompts } from '../hours/hours-prompts';
import { OpenStatusPill } from '../hours/open-status-pill';
import { PermissionBanner } from '../notifications/permission-banner';
import { PlanBanner } from '../plan/plan-banner';
import { FilterBar } from './filter-bar';
import { InboxList } from './inbox-list';
import { OfflineBanner } from './offline-banner';

export function InboxScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <Screen edges={['top']}>
      <View style={styles.header}>
        <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.2} style={styles.title}>
          Inbox
        </Text>
        <View style={styles.status}>
          <OpenStatusPill />
        </View>
        <IconButton
          icon="create-outline"
          label="New message"
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('NewMessage')}
        />
      </View>
      <SearchField
        label="Search inbox"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FilterBar filter={filter} onChange={setFilter} />
      <InboxList filter={filter} query={query}>
        <OfflineBanner />
        <PlanBanner />
        <PermissionBanner isFullWidth />
        {filter === 'all' && query === '' && <HoursPrompts />}
      </InboxList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingStart: spacing.lg,
  },
  title: { flexGrow: 1, flexShrink: 0, marginEnd: spacing.sm },
  status: { flexShrink: 1 },
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
