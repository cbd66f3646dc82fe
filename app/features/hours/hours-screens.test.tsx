import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickDateTime } from '../../../test/app/pick-date-time';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, pressButton } from '../../../test/app/user-actions';
import type { FakeBackend } from '../../../test/stand-ins/fake-backend';
import { buildMember, type BusinessOverrides } from '../../../test/stand-ins/model-builders';
import { createWeek } from '../../../test/support/test-hours';
import type { RootRoutes } from '../../navigation/routes';

const WORKING_HOURS = { hours: { days: createWeek() } };
const TEAMMATE = { members: [buildMember({ role: 'teammate' })] };
let backend: FakeBackend;

async function openScreen(name: keyof RootRoutes, business?: BusinessOverrides) {
  backend = await startBackend({ business });
  backend.handle('updateBusinessHours', (hours) => backend.updateBusiness({ hours }).hours);
  await renderScreen(backend, name);
}

async function setSwitch(label: string, value: boolean) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent(element, 'valueChange', value));
}

/** Presses Save, waits for the screen to close, and returns the request. */
async function saveSettings() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryAllByText('Save').length).toBe(0));
  return backend.listRequests('updateBusinessHours')[0];
}

describe('the weekly editor', () => {
  test('copies one day’s picked times to all days', async () => {
    await openScreen('WeeklyHours');
    await pressButton('Set hours for Monday');
    await pickDateTime('Monday opens', '07:30');

    await pressButton('Copy to all days');

    expect(await saveSettings()).toEqual({ days: createWeek({ start: '07:30' }) });
  });

  test('leaves a closed day closed when copying', async () => {
    await openScreen('WeeklyHours');
    await pressButton('Set hours for Monday');
    await setSwitch('Open on Sunday', false);

    await pressButton('Copy to all days');

    expect((await saveSettings()).days?.[6].open).toBe(false);
  });

  test('says that overnight hours stop at midnight before a closed day', async () => {
    await openScreen('WeeklyHours', WORKING_HOURS);

    await pickDateTime('Sunday closes', '02:00');
    await setSwitch('Open on Monday', false);

    expect(
      screen.getByText('Monday is closed, so these hours stop at midnight.'),
    ).toBeOnTheScreen();
  });

  test('splits a day around lunch for a second opening', async () => {
    await openScreen('WeeklyHours', WORKING_HOURS);

    await pressButton('More options for Monday');
    await pressButton(/^Add a second opening/);

    expect((await saveSettings()).days?.[0]).toMatchObject({
      end: '12:00',
      secondWindow: { start: '13:00', end: '17:00' },
    });
  });

  test('refuses overlapping openings and names the day', async () => {
    const days = createWeek({ end: '12:00', secondWindow: { start: '13:00', end: '17:00' } });
    await openScreen('WeeklyHours', { hours: { days } });
    await pickDateTime('Friday reopens', '11:00');

    await pressButton('Save');

    expect(await screen.findByText(/second opening must start after/)).toBeOnTheScreen();
    expect(screen.getByText('Check the hours for Friday.')).toBeOnTheScreen();
  });
});

test('saving holidays adds the picked date and drops past ones', async () => {
  await openScreen('Holidays', { hours: { holidays: ['2020-01-01'] } });

  await pressButton('Add a date');
  await pickDateTime('Holiday 1', '2099-12-25');

  expect(await saveSettings()).toEqual({ holidays: ['2099-12-25'] });
});

test('the greetings screen saves only its own settings', async () => {
  await openScreen('Greetings');

  await fillField('Voicemail greeting', 'Hello.');
  await setSwitch('Ring me outside hours too', true);

  expect(await saveSettings()).toEqual({
    greeting: 'Hello.',
    closedGreeting: null,
    ringOutsideHours: true,
  });
});

test('an over-long reply is named beside its field and kept', async () => {
  const reply = 'a'.repeat(1501);
  await openScreen('AfterHoursReplies');
  await fillField('Reply to texts', reply);

  await pressButton('Save');

  expect(await screen.findByText(/up to 1,500 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply to texts')).toHaveDisplayValue(reply);
});

test('a save that failed offline can be repeated', async () => {
  await openScreen('MissedCallText');
  await fillField('Message', 'Under a sink. Text me!');
  backend.setReachable(false);
  await pressButton('Save');
  await screen.findByText(/can’t connect/);

  backend.setReachable(true);

  expect(await saveSettings()).toMatchObject({ missedCallText: 'Under a sink. Text me!' });
});

test('a teammate sees the hours and cannot edit them', async () => {
  await openScreen('BusinessHours', { ...TEAMMATE, ...WORKING_HOURS });

  expect(await screen.findAllByText('9:00 AM – 5:00 PM')).toHaveLength(7);
  expect(screen.queryByText('Edit hours')).toBeNull();
});

test('a teammate’s form is read-only', async () => {
  await openScreen('AfterHoursReplies', TEAMMATE);

  expect(await screen.findByText('Only the owner can change this.')).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});
