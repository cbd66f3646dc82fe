import {
  CUSTOMER_PHONE,
  OTHER_CUSTOMER_PHONE,
  type TestBusiness,
} from '../../../test/support/test-business';
import { createWeek } from '../../../test/support/test-hours';
import { setUpTestServer } from '../../../test/support/test-server';
import { addTeammate } from '../../../test/support/test-teammate';
import { waitUntil } from '../../../test/support/wait-until';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../platform/time';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

describe('updateBusinessHours', () => {
  const settings = {
    days: createWeek(),
    afterHoursSms: 'Closed now.',
    afterHoursEmail: 'Back at nine.',
    greeting: 'Leave a message.',
  };

  test('publishes the settings in the change feed', async () => {
    const { sequence } = await business.api.getChanges();

    await business.api.updateBusinessHours(settings);

    const changes = await business.api.getChanges({ since: sequence });
    expect(changes.business?.hours).toMatchObject(settings);
  });

  test('is refused for a teammate', async () => {
    const { api } = await addTeammate(server, business);

    await expect(api.updateBusinessHours(settings)).rejects.toMatchObject({ status: 403 });
  });

  test('keeps omitted fields', async () => {
    const otherSettings = { holidays: ['2030-12-25'], urgentEnabled: true, closedGreeting: 'Bye.' };
    await business.api.updateBusinessHours(otherSettings);

    expect(await business.api.updateBusinessHours(settings)).toMatchObject(otherSettings);
  });

  test('ignores the workspaceId of a whole BusinessHours record', async () => {
    const otherHours = await (await server.createBusiness()).api.getBusinessHours();

    const hours = await business.api.updateBusinessHours(otherHours);

    expect(hours.workspaceId).toBe(business.workspaceId);
  });

  test('stores typed times as HH:mm', async () => {
    const days = createWeek({ start: '9am', end: '5:00 PM' });

    expect((await business.api.updateBusinessHours({ days })).days).toEqual(createWeek());
  });

  test('sorts holidays and removes duplicates', async () => {
    const { holidays } = await business.api.updateBusinessHours({
      holidays: ['2030-12-25', '2030-07-04', '2030-12-25'],
    });

    expect(holidays).toEqual(['2030-07-04', '2030-12-25']);
  });

  test('turning the missed-call text on dismisses the offer of it', async () => {
    const hours = await business.api.updateBusinessHours({ missedCallTextEnabled: true });

    expect(hours.textBackOfferDismissed).toBe(true);
  });

  test.each([
    ['an invalid time', { days: createWeek({ end: '25:00' }) }, 'days.0.end'],
    ['six days', { days: createWeek().slice(1) }, 'days'],
    [
      'overlapping windows',
      { days: createWeek({ secondWindow: { start: '16:00', end: '20:00' } }) },
      'days.0.secondWindow',
    ],
    ['a date that does not exist', { holidays: ['2030-02-30'] }, 'holidays.0'],
    ['an over-long reply', { afterHoursSms: 'a'.repeat(1501) }, 'afterHoursSms'],
    ['an empty greeting', { greeting: ' ' }, 'greeting'],
    ['a request without settings', {}, undefined],
  ])('rejects %s', async (_, input, field) => {
    const request = business.api.updateBusinessHours(input);

    await expect(request).rejects.toMatchObject({ status: 400, field });
  });
});

describe('an "On a job" period', () => {
  const startBusyPeriod = (durationMs: number) =>
    business.api.startBusyPeriod({
      until: addMilliseconds(server.clock.now(), durationMs).toISOString(),
    });

  async function listWaitingPhones() {
    const { customers } = await business.api.listWaitingCustomers();
    return customers.map((customer) => customer.phone);
  }

  test.each([-1, 25])('cannot end %d hours from now', async (hourCount) => {
    await expect(startBusyPeriod(hourCount * HOUR_MS)).rejects.toMatchObject({ field: 'until' });
  });

  test('can be started by a teammate', async () => {
    const { api } = await addTeammate(server, business);
    const until = addMilliseconds(server.clock.now(), HOUR_MS).toISOString();

    expect(await api.startBusyPeriod({ until })).toMatchObject({ busyUntil: until });
  });

  test('keeps its start when it is extended', async () => {
    const { busySince } = await startBusyPeriod(HOUR_MS);
    server.clock.advanceBy(30 * MINUTE_MS);

    expect(await startBusyPeriod(HOUR_MS)).toMatchObject({ busySince });
  });

  test('lists each waiting customer once, the longest waiting first', async () => {
    await startBusyPeriod(HOUR_MS);
    for (const from of [OTHER_CUSTOMER_PHONE, CUSTOMER_PHONE, OTHER_CUSTOMER_PHONE]) {
      server.clock.advanceBy(MINUTE_MS);
      await business.receiveText('Are you free?', { from });
    }

    expect(await listWaitingPhones()).toEqual([OTHER_CUSTOMER_PHONE, CUSTOMER_PHONE]);
  });

  test('omits customers who wrote before or after it', async () => {
    await business.receiveText('Before');
    await startBusyPeriod(HOUR_MS);
    server.clock.advanceBy(2 * HOUR_MS);
    await business.receiveText('After', { from: OTHER_CUSTOMER_PHONE });

    expect(await listWaitingPhones()).toEqual([]);
  });

  test('omits a customer who has been answered', async () => {
    await startBusyPeriod(HOUR_MS);
    await business.receiveText('Are you free?');

    await business.sendText('At three');

    await waitUntil(async () => expect(await listWaitingPhones()).toEqual([]));
  });

  test('its list can be dismissed after it ends', async () => {
    await startBusyPeriod(HOUR_MS);
    await business.receiveText('Are you free?');
    await business.api.endBusyPeriod();

    await business.api.dismissWaitingCustomers();

    expect(await listWaitingPhones()).toEqual([]);
  });

  test('is not ended by a late dismissal of the previous list', async () => {
    const { busyUntil } = await startBusyPeriod(HOUR_MS);

    expect(await business.api.dismissWaitingCustomers()).toMatchObject({ busyUntil });
  });
});
