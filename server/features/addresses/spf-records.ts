const SPF_VERSION = /^v=spf1(\s|$)/i;
const ALL_MECHANISM = /^[+?~-]?all$/i;

export function isSpfRecord(record: string): boolean {
  return SPF_VERSION.test(record);
}

function listTerms(record: string): string[] {
  return record.split(/\s+/).slice(1).filter(Boolean);
}

function isIncludeOf(term: string, domainName: string): boolean {
  return term.toLowerCase().replace(/^\+|\.$/g, '') === `include:${domainName}`;
}

/** Receivers reject a domain with several SPF records, and ignore the terms after "all". */
export function hasSpfInclude(records: string[], domainName: string): boolean {
  const decidingTerm = records
    .flatMap(listTerms)
    .find((term) => ALL_MECHANISM.test(term) || isIncludeOf(term, domainName));
  return records.length === 1 && isIncludeOf(decidingTerm ?? '', domainName);
}

/** Returns one record with the terms of every published record and an include of `domainName`. */
export function mergeSpfRecords(records: string[], domainName: string): string {
  if (records[0] && hasSpfInclude(records, domainName)) return records[0];
  const terms = [...new Set(records.flatMap(listTerms))];
  const keptTerms = terms.filter(
    (term) => !ALL_MECHANISM.test(term) && !isIncludeOf(term, domainName),
  );
  // Adding "all" to a published record would change its policy and disable its "redirect=".
  const policy = records.length === 0 ? '~all' : terms.find((term) => ALL_MECHANISM.test(term));
  return ['v=spf1', ...keptTerms, `include:${domainName}`, policy].filter(Boolean).join(' ');
}
