import type { Item } from '@inbox/core/models/item';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useRuntime } from '../data-provider';
import type { OutboxActions } from './create-outbox-actions';
import { selectOutboxItems } from './outbox-selectors';

export function useOutbox(): OutboxActions {
  return useRuntime().outbox;
}

export function useOutboxItems(): Item[] {
  return useAppSelector(selectOutboxItems, shallowEqual);
}

export function useIsInOutbox(itemId: string): boolean {
  return useAppSelector((state) => selectOutboxItems(state).some((item) => item.id === itemId));
}

export function useUnsentCount(): number {
  return useAppSelector((state) => state.outbox.length);
}
