import type { Domain, RecordPurpose, RecordStatus } from '@inbox/core/contract/addresses';
import type { Generated } from 'kysely';
import type { DkimKey } from '../../mail/dkim-keys';
import type { Json, Timestamp } from '../column-types';

export interface DomainCheck {
  checkedAt: string;
  statuses: Record<RecordPurpose, RecordStatus>;
  otherMailServers: string[];
  spfRecords: string[];
  isVerifiedElsewhere: boolean;
}

export interface AddressTables {
  domains: {
    id: Generated<string>;
    workspaceId: string;
    name: string;
    verification: Domain['verification'];
    ownershipToken: string;
    dkimKey: Json<DkimKey>;
    lastCheck: Json<DomainCheck> | null;
    createdAt: Timestamp;
  };
  emailAddresses: {
    id: Generated<string>;
    /** Null once a free address is deleted. The row stays so that it is never reissued. */
    workspaceId: string | null;
    /** Null on the app's domain. */
    domainId: string | null;
    address: string;
    isPrimary: boolean;
  };
}
