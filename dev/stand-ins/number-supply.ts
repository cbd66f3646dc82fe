import type { NumberSupply } from '@inbox/server/providers/telephony';

const LOCAL_AREA_CODES =
  `202 206 212 213 214 215 303 305 312 313 404 408 415 416 503 510 512 602 604 612 615 617 619 646 650 702 704 713 718 801`.split(
    ' ',
  );
const TOLL_FREE_CODES = ['800', '833', '844', '855', '866', '877', '888'];

/** 555-0900 to 555-0999. Customers in the demo and in tests use 555-01xx. */
function listAreaNumbers(areaCode: string): string[] {
  return Array.from({ length: 100 }, (_, index) => `+1${areaCode}5550${900 + index}`);
}

export function listAllNumbers(): string[] {
  return [...LOCAL_AREA_CODES, ...TOLL_FREE_CODES].flatMap(listAreaNumbers);
}

/** Stateless: the server's inventory table records which of these numbers are taken. */
export const localNumberSupply: NumberSupply = {
  search({ type, areaCode }) {
    const areaCodes = type === 'local' ? LOCAL_AREA_CODES : TOLL_FREE_CODES;
    const matchingCodes = areaCode
      ? areaCodes.filter((code) => code === areaCode)
      : areaCodes.slice(0, 7);
    return Promise.resolve(matchingCodes.flatMap(listAreaNumbers));
  },
  reserve: (e164) =>
    Promise.resolve(listAllNumbers().includes(e164) ? { providerRef: `local:${e164}` } : null),
  release: () => Promise.resolve(),
};
