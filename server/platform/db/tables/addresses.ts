import type { Generated } from 'kysely';

export interface AddressTables {
  emailAddresses: {
    id: Generated<string>;
    /** Null once the address is deleted. The row stays so that the address is never reissued. */
    workspaceId: string | null;
    address: string;
    isPrimary: boolean;
  };
}
