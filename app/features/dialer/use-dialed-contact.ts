import type { Contact } from '@inbox/core/models/contact';
import { parsePhoneNumber } from '@inbox/core/rules/phone-numbers';
import { skipToken } from '@reduxjs/toolkit/query';
import { api, useContactByAddress } from '../../data';

/** Asks the server about a complete number that the cache, with only recent contacts, lacks. */
export function useDialedContact(keys: string): Contact | null {
  const address = parsePhoneNumber(keys);
  const cachedContact = useContactByAddress(address);
  const { currentData } = api.useFindContactByAddressQuery(
    address && !cachedContact ? { address } : skipToken,
  );
  return cachedContact ?? currentData?.contact ?? null;
}
