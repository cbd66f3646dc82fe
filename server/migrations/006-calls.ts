export const callsMigration = /* sql */ ``;
