import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@inbox/dev/client/api-client';
import { TEST_PASSWORD } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { MINUTE_MS } from '../../platform/time';
import { DAILY_RESERVATION_LIMIT, releaseExpiredReservations } from './reservations';

const server = setUpTestServer();
let owner: ApiClient;
let otherOwner: ApiClient;
let e164: string;

async function signUp() {
  const { token } = await server.api.signUp({
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
  });
  return createApiClient(server.origin, token);
}

async function listNumbers(api: ApiClient) {
  const { numbers } = await api.listAvailableNumbers({ areaCode: '(415)' });
  return numbers.map((number) => number.e164);
}

const createWorkspace = (api: ApiClient, localPart: string) =>
  api.createWorkspace({ name: 'Acme Plumbing', localPart, timeZone: 'America/Chicago' });

beforeEach(async () => {
  [owner, otherOwner] = await Promise.all([signUp(), signUp()]);
  [e164] = await listNumbers(owner);
});

describe('search', () => {
  test('lists ten numbers of an area code', async () => {
    expect(await listNumbers(owner)).toEqual(
      Array(10).fill(expect.stringMatching(/^\+1415\d{7}$/)),
    );
  });

  test('lists toll-free numbers, ignoring an empty areaCode', async () => {
    const { numbers } = await owner.listAvailableNumbers({ type: 'toll_free', areaCode: '' });

    expect(numbers[0]).toEqual({ e164: expect.stringMatching(/^\+1800/), type: 'toll_free' });
  });

  test('suggests other area codes when one has no numbers', async () => {
    expect(await owner.listAvailableNumbers({ areaCode: '907' })).toEqual({
      numbers: [],
      suggestedAreaCodes: expect.arrayContaining(['212']),
    });
  });

  test('omits a number that another user has reserved', async () => {
    await owner.reserveNumber({ e164 });

    expect(await listNumbers(otherOwner)).not.toContain(e164);
  });
});

describe('a reservation', () => {
  test('goes to exactly one of two simultaneous users', async () => {
    const results = await Promise.allSettled([
      owner.reserveNumber({ e164 }),
      otherOwner.reserveNumber({ e164 }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'number_taken' } },
    ]);
  });

  test('is refused for a number that the carrier does not offer', async () => {
    await expect(owner.reserveNumber({ e164: '+14155550123' })).rejects.toMatchObject({
      code: 'number_taken',
    });
  });

  test('ends when its user reserves another number', async () => {
    await owner.reserveNumber({ e164 });
    await owner.reserveNumber({ e164: (await listNumbers(otherOwner))[0] });

    expect(await listNumbers(otherOwner)).toContain(e164);
  });

  test('can be lost to another user after 15 minutes', async () => {
    await owner.reserveNumber({ e164 });
    server.clock.advanceBy(15 * MINUTE_MS);
    await otherOwner.reserveNumber({ e164 });

    await expect(createWorkspace(owner, 'too-late')).rejects.toMatchObject({
      code: 'number_taken',
    });
  });

  test('is released at the carrier once it has expired', async () => {
    const release = jest.spyOn(server.context.providers.telephony, 'release');
    await owner.reserveNumber({ e164 });
    server.clock.advanceBy(15 * MINUTE_MS);

    await releaseExpiredReservations(server.context);

    expect(release).toHaveBeenCalledWith(expect.objectContaining({ e164 }));
  });

  test('is released although the carrier fails for another number', async () => {
    await owner.reserveNumber({ e164 });
    const otherReservation = await otherOwner.reserveNumber({
      e164: (await listNumbers(otherOwner))[0],
    });
    server.clock.advanceBy(15 * MINUTE_MS);
    const release = jest
      .spyOn(server.context.providers.telephony, 'release')
      .mockRejectedValue(new Error('Carrier failed'));

    await releaseExpiredReservations(server.context);

    expect(release.mock.calls.map(([number]) => number.e164)).toEqual(
      expect.arrayContaining([e164, otherReservation.e164]),
    );
  });

  test('is refused once the business has its number', async () => {
    const { api } = await server.createBusiness();

    await expect(api.reserveNumber({ e164 })).rejects.toMatchObject({ code: 'has_number' });
  });

  test('becomes the business number when onboarding ends', async () => {
    await owner.reserveNumber({ e164 });

    expect(await createWorkspace(owner, 'Acme-Plumbing')).toEqual({
      number: e164,
      address: 'acme-plumbing@inbox.test',
    });
  });

  test.each(['postmaster', 'no-reply', 'mailer-daemon'])(
    'survives the refusal of the reserved address %s',
    async (localPart) => {
      await owner.reserveNumber({ e164 });

      await expect(createWorkspace(owner, localPart)).rejects.toMatchObject({
        code: 'address_taken',
      });
      expect((await owner.getOnboarding()).reservation).toMatchObject({ e164 });
    },
  );
});

test('refuses a reservation over the daily limit', async () => {
  for (let count = 0; count < DAILY_RESERVATION_LIMIT; count++) await owner.reserveNumber({ e164 });

  await expect(owner.reserveNumber({ e164 })).rejects.toMatchObject({ code: 'daily_limit' });
});
