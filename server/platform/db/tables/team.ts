export interface TeamTables {
  inviteCodes: { codeHash: Buffer; memberId: string };
}
