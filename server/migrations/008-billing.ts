export const billingMigration = /* sql */ ``;
