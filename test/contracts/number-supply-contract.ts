import type { NumberSupply } from '@inbox/server/providers/telephony';

export interface NumberSupplyFixture {
  supply: NumberSupply;
  /** An area code in which the provider has numbers. */
  areaCode: string;
  /** A valid number that the provider cannot supply. */
  unavailableNumber: string;
}

/** The behaviour that the server relies on in any NumberSupply. */
export function describeNumberSupplyContract(fixture: NumberSupplyFixture) {
  const searchAreaCode = (areaCode: string) => fixture.supply.search({ type: 'local', areaCode });

  async function reserveNumber() {
    const e164 = (await searchAreaCode(fixture.areaCode))[0]!;
    return { e164, ...(await fixture.supply.reserve(e164))! };
  }

  test('search returns E.164 numbers in the requested area code', async () => {
    const numbers = await searchAreaCode(fixture.areaCode);

    expect(numbers).not.toHaveLength(0);
    for (const number of numbers) expect(number).toMatch(RegExp(`^\\+1${fixture.areaCode}\\d{7}$`));
  });

  test('search returns toll-free numbers', async () => {
    const numbers = await fixture.supply.search({ type: 'toll_free' });

    expect(numbers).not.toHaveLength(0);
    for (const number of numbers) expect(number).toMatch(/^\+18(00|33|44|55|66|77|88)\d{7}$/);
  });

  test('search without an area code covers several', async () => {
    const numbers = await fixture.supply.search({ type: 'local' });

    expect(new Set(numbers.map((number) => number.slice(2, 5))).size).toBeGreaterThan(1);
  });

  test('search returns nothing for an unassigned area code', async () => {
    expect(await searchAreaCode('999')).toEqual([]);
  });

  test('reserve returns null for a number that is not on offer', async () => {
    expect(await fixture.supply.reserve(fixture.unavailableNumber)).toBeNull();
  });

  test('a repeated reserve returns the same providerRef', async () => {
    const number = await reserveNumber();
    const repeated = await fixture.supply.reserve(number.e164);
    await fixture.supply.release(number);

    expect(repeated).toEqual({ providerRef: number.providerRef });
  });

  test('a repeated release succeeds', async () => {
    const number = await reserveNumber();
    await fixture.supply.release(number);

    await expect(fixture.supply.release(number)).resolves.toBeUndefined();
  });
}
