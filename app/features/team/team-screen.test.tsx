import type { Member, Workspace } from '@inbox/core/models/business';
import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, pressAlertButton, pressButton } from '../../../test/app/user-actions';
import { FakeApiError } from '../../../test/stand-ins/fake-backend';
import { buildMember } from '../../../test/stand-ins/model-builders';

const TEAMMATE_ID = '00000000-0000-4000-8000-000000000010';

function buildTeammate(overrides: Partial<Member> = {}) {
  return buildMember({
    id: TEAMMATE_ID,
    role: 'teammate',
    email: 'sam@example.com',
    displayName: 'Sam',
    invitedAt: new Date().toISOString(),
    ...overrides,
  });
}

async function renderTeam(members = [buildMember()], workspace: Partial<Workspace> = {}) {
  const backend = await startBackend({
    business: { members, workspace: { plan: 'business', ...workspace } },
  });
  await renderScreen(backend, 'Team');
  return backend;
}

async function submitInvite() {
  await fillField('Teammate’s email', 'sam@example.com');
  await pressButton('Send invite');
}

test.each([
  ['the Solo plan', 'owner', { plan: 'solo' }, /Manage your plan on the web/],
  ['a canceled plan', 'owner', { planStatus: 'canceled' }, /plan has ended/],
  ['a teammate', 'teammate', {}, /Only the owner/],
] as const)(
  'replaces the invite form with a note for %s',
  async (_, role, workspace, expectedNote) => {
    await renderTeam([buildMember({ role })], workspace);

    expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send invite' })).toBeNull();
  },
);

test.each([
  ['Active', { status: 'active' }],
  ['Invited', { status: 'invited' }],
  ['Invite expired', { status: 'invited', invitedAt: '2020-01-01T00:00:00.000Z' }],
  ['Removed', { status: 'removed' }],
] as const)('shows the status "%s"', async (expectedLabel, overrides) => {
  await renderTeam([buildMember(), buildTeammate(overrides)]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('clears the field after sending an invite', async () => {
  const backend = await renderTeam();
  backend.handle('inviteTeammate', () => buildTeammate({ status: 'invited' }));
  await submitInvite();

  await waitFor(() => expect(screen.getByLabelText('Teammate’s email')).toHaveDisplayValue(''));
  expect(backend.listRequests('inviteTeammate')).toEqual([{ email: 'sam@example.com' }]);
});

test('keeps the address when the server rejects the invite', async () => {
  const backend = await renderTeam();
  backend.handle('inviteTeammate', () => {
    throw new FakeApiError(409, {
      code: 'teammate_limit',
      field: 'email',
      message: 'Limit reached.',
    });
  });
  await submitInvite();

  expect(await screen.findByRole('alert')).toHaveTextContent('Limit reached.');
  expect(screen.getByLabelText('Teammate’s email')).toHaveDisplayValue('sam@example.com');
});

test('keeps the address when the invite fails offline', async () => {
  const backend = await renderTeam();
  backend.setReachable(false);
  await submitInvite();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('Teammate’s email')).toHaveDisplayValue('sam@example.com');
});

test.each([
  ['Resend invite', 'resendInvite'],
  ['Cancel invite', 'removeMember'],
] as const)('"%s" calls %s', async (label, routeName) => {
  const backend = await renderTeam([buildMember(), buildTeammate({ status: 'invited' })]);
  backend.handle(routeName, () => buildTeammate());
  await pressButton('Manage sam@example.com');
  await pressButton(label);

  await waitFor(() => expect(backend.listRequests(routeName)).toEqual([{ id: TEAMMATE_ID }]));
});

test('removes a teammate after confirmation', async () => {
  const backend = await renderTeam([buildMember(), buildTeammate()]);
  backend.handle('removeMember', () => ({}));
  await pressButton('Manage sam@example.com');
  await pressButton('Remove from team');
  await pressAlertButton('Remove');

  await waitFor(() => expect(backend.listRequests('removeMember')).toEqual([{ id: TEAMMATE_ID }]));
});
