import pg from 'pg';

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?\+00$/;

/** Converts "2027-01-08 19:46:44.1+00" to ISO 8601. Doing so through a Date is ten times slower. */
function parseTimestamp(text: string): string {
  const [, date, time, fraction = ''] = UTC_TIMESTAMP.exec(text) ?? [];
  if (!date || !time) throw new RangeError(`Expected a timestamp in UTC, received "${text}"`);
  return `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}

/** The parsers need a session whose time zone is UTC. */
export function createTypeParsers(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
  return types;
}
