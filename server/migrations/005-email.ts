export const emailMigration = /* sql */ ``;
