import type { Contact } from '@inbox/core/models/contact';

export function useSetBlocked(): (contact: Contact, isBlocked: boolean) => void {
  return () => undefined;
}
