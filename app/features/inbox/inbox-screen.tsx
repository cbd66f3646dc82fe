import type { ReactElement } from 'react';
import { Screen, Text } from '../../ui';

export function InboxScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <Text>Inbox</Text>
    </Screen>
  );
}
