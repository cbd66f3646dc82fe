export const teamMigration = /* sql */ ``;
