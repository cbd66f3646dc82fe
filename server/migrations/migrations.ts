import { foundationMigration } from './001-foundation';
import { inboxMigration } from './002-inbox';
import { setupMigration } from './003-setup';
import { addressesMigration } from './004-addresses';
import { emailMigration } from './005-email';
import { callsMigration } from './006-calls';
import { teamMigration } from './007-team';
import { billingMigration } from './008-billing';

/** Applied in name order. A released migration is never edited: add a new one. */
export const migrations = {
  '001-foundation': foundationMigration,
  '002-inbox': inboxMigration,
  '003-setup': setupMigration,
  '004-addresses': addressesMigration,
  '005-email': emailMigration,
  '006-calls': callsMigration,
  '007-team': teamMigration,
  '008-billing': billingMigration,
};
