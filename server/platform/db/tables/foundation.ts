import type { NumberType } from '@inbox/core/contract/numbers';
import type { Tombstone } from '@inbox/core/contract/sync';
import type { Member, Plan, PlanStatus } from '@inbox/core/models/business';
import type { Generated } from 'kysely';
import type { Timestamp } from '../column-types';

export interface FoundationTables {
  users: { id: Generated<string>; email: string; passwordHash: string; createdAt: Timestamp };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    lastUsedAt: Timestamp;
    pushToken: string | null;
  };
  passwordResets: { tokenHash: Buffer; userId: string; expiresAt: Timestamp };
  quotas: { key: string; usedCount: number; expiresAt: Timestamp };
  workspaces: {
    id: Generated<string>;
    name: string;
    plan: Generated<Plan>;
    planStatus: Generated<PlanStatus>;
    timeZone: string;
    ownerId: string;
    createdAt: Timestamp;
    sequence: Generated<number>;
    businessSequence: Generated<number>;
  };
  members: {
    id: Generated<string>;
    workspaceId: string;
    userId: string | null;
    email: string;
    displayName: string;
    role: Member['role'];
    status: Member['status'];
    invitedAt: Timestamp;
    mutedTopics: Generated<string[]>;
  };
  tombstones: Tombstone & { workspaceId: string };
  phoneNumbers: {
    id: Generated<string>;
    e164: string;
    type: NumberType;
    status: 'available' | 'reserved' | 'active' | 'released';
    providerRef: string | null;
    workspaceId: string | null;
    reservedByUserId: string | null;
    /** The end of the reservation, or of a released number's rest period. */
    heldUntil: Timestamp | null;
  };
}
