import type { Subscription } from '@inbox/core/contract/billing';
import type { Member } from '@inbox/core/models/business';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { renderComponent, renderScreen, startBackend } from '../../../test/app/render-app';
import { pressButton } from '../../../test/app/user-actions';
import { FakeApiError } from '../../../test/stand-ins/fake-backend';
import { buildMember } from '../../../test/stand-ins/model-builders';
import { PlanBanner } from './plan-banner';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const ACTIVE_SOLO: Subscription = {
  plan: 'solo',
  status: 'active',
  periodEndsAt: '2099-03-02T01:00:00.000Z',
  cancelAtPeriodEnd: false,
  graceEndsAt: null,
};

async function startPlanBackend(
  overrides: Partial<Subscription> = {},
  role: Member['role'] = 'owner',
) {
  const subscription = { ...ACTIVE_SOLO, ...overrides };
  const planStatus = subscription.status === 'trialing' ? 'active' : subscription.status;
  const backend = await startBackend({
    business: { workspace: { planStatus }, members: [buildMember({ role })] },
  });
  backend.handle('getSubscription', () => subscription);
  return backend;
}

describe('PlanScreen', () => {
  test.each<[Partial<Subscription>, RegExp]>([
    [{ status: 'active' }, /renews on Mar 1, 2099/],
    [{ status: 'trialing' }, /trial ends on Mar 1, 2099/],
    [{ cancelAtPeriodEnd: true }, /works until Mar 1, 2099/],
    [{ status: 'past_due', graceEndsAt: '2099-03-16T01:00:00.000Z' }, /stop on Mar 15, 2099/],
  ])('shows the date for %j in the business’s time zone', async (subscription, expectedText) => {
    await renderScreen(await startPlanBackend(subscription), 'Plan');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the web account', async () => {
    const backend = await startPlanBackend();
    await renderScreen(backend, 'Plan');
    await pressButton('Manage on the web');

    expect(openBrowserAsync).toHaveBeenCalledWith(`${backend.apiUrl}/account`);
  });

  test('gives the address if no browser opens', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity'));
    await renderScreen(await startPlanBackend(), 'Plan');
    await pressButton('Manage on the web');

    expect(await screen.findByText(/Go to http.*\/account instead/)).toBeOnTheScreen();
  });

  test('offers a teammate no button', async () => {
    await renderScreen(await startPlanBackend({}, 'teammate'), 'Plan');
    await screen.findByText(/The owner manages the plan/);

    expect(screen.queryByRole('button', { name: 'Manage on the web' })).toBeNull();
  });

  test('loads the dates on Retry after a failure', async () => {
    const backend = await startBackend();
    backend.handle('getSubscription', () => {
      throw new FakeApiError(500, { code: 'internal', message: 'Something went wrong.' });
    });
    await renderScreen(backend, 'Plan');
    await screen.findByText('Something went wrong.');
    backend.handle('getSubscription', () => ACTIVE_SOLO);
    await pressButton('Retry');

    expect(await screen.findByText(/renews on/)).toBeOnTheScreen();
  });
});

describe('PlanBanner', () => {
  test.each<[Partial<Subscription>, Member['role'], RegExp]>([
    [{ status: 'past_due' }, 'owner', /payment didn’t go through/],
    [{ status: 'canceled' }, 'owner', /Your plan has ended/],
    [{ status: 'canceled' }, 'teammate', /Ask the owner/],
  ])('reports %j to the %s', async (subscription, role, expectedText) => {
    await renderComponent(await startPlanBackend(subscription, role), <PlanBanner />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('warns on the last day of the trial', async () => {
    const backend = await startPlanBackend({
      status: 'trialing',
      periodEndsAt: new Date().toISOString(),
    });
    await renderComponent(backend, <PlanBanner />);

    expect(await screen.findByText(/Your free trial ends/)).toBeOnTheScreen();
  });

  test('does not report a failed payment to a teammate', async () => {
    await renderComponent(
      await startPlanBackend({ status: 'past_due' }, 'teammate'),
      <PlanBanner />,
    );

    expect(screen.queryByRole('button', { name: 'See plan' })).toBeNull();
  });

  test('leads from the inbox to the Plan screen', async () => {
    await renderScreen(await startPlanBackend({ status: 'canceled' }), 'Tabs');
    await pressButton('See plan');

    expect(await screen.findByText('Solo plan')).toBeOnTheScreen();
  });
});
