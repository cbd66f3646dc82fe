import { getButton, getField, openSetting } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { addTeammate } from '../support/test-teammate';

const harness = setUpBrowserTest();

test('Acceptance check 9: a sixth invite is blocked with a limit message', async () => {
  const business = await harness.createBusiness();
  await Promise.all(Array.from({ length: 5 }, () => addTeammate(harness, business)));
  const app = await harness.openApp(business);
  await openSetting(app, 'Team');

  await getField(app, 'Teammate’s email').fill('sixth@example.com');
  await getButton(app, 'Send invite').click();

  expect(await app.getByRole('alert').innerText()).toContain('limit of 5 teammates');
  const { members } = await business.api.listMembers();
  expect(members.filter((member) => member.role === 'teammate')).toHaveLength(5);
});
