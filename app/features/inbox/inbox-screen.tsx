import type { InboxFilter } from '@inbox/core/models/conversation';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../data';
import { TabHeader } from '../../navigation/tab-header';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconButton, MAX_BAR_FONT_SCALE, Screen, SearchField, spacing } from '../../ui';
import { HoursPrompts } from '../hours/hours-prompts';
import { OpenStatusPill } from '../hours/open-status-pill';
import { PermissionBanner } from '../notifications/permission-banner';
import { PlanBanner } from '../plan/plan-banner';
import { FilterBar } from './filter-bar';
import { InboxList } from './inbox-list';
import { NeedsReplyToggle } from './needs-reply-toggle';
import { OfflineBanner } from './offline-banner';

export function InboxScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <Screen edges={['top']}>
      <TabHeader title="Inbox">
        <View style={styles.status}>
          <OpenStatusPill />
        </View>
        <IconButton
          icon="create-outline"
          label="New message"
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('NewMessage')}
        />
      </TabHeader>
      <View style={styles.searchRow}>
        <SearchField
          label="Search inbox"
          placeholder="Search"
          value={searchText}
          onChangeText={setSearchText}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.search}
        />
        {(searchText === '' || filter === 'needs_reply') && (
          <NeedsReplyToggle
            isSelected={filter === 'needs_reply'}
            onChange={(isSelected) => setFilter(isSelected ? 'needs_reply' : 'all')}
          />
        )}
      </View>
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
  status: { flexShrink: 1 },
  searchRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  search: { flex: 1 },
});
