import { screen } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { pickDateTime } from '../../../test/app/pick-date-time';
import { renderComponent, startBackend } from '../../../test/app/render-app';
import { pressButton } from '../../../test/app/user-actions';
import { buildMember, type BusinessOverrides } from '../../../test/stand-ins/model-builders';
import { createWeek } from '../../../test/support/test-hours';
import { OpenStatusPill } from './open-status-pill';

// Times of day are those of the business, in Los Angeles.
const toInstant = (time: string) => new Date(`2026-10-05T${time}:00-07:00`).toISOString();
const setClock = (time: string) => void (Settings.now = () => Date.parse(toInstant(time)));
const BUSY_PERIOD = { busySince: toInstant('13:00'), busyUntil: toInstant('14:30') };

beforeEach(() => setClock('13:28'));

async function renderPill(business?: BusinessOverrides) {
  const backend = await startBackend({ business });
  const setBusyUntil = (busyUntil: string) =>
    backend.updateBusiness({ hours: { ...BUSY_PERIOD, busyUntil } }).hours;
  backend.handle('startBusyPeriod', ({ until }) => setBusyUntil(until));
  backend.handle('endBusyPeriod', () => setBusyUntil(toInstant('13:28')));
  await renderComponent(backend, <OpenStatusPill />);
  return backend;
}

test('changes from Open to Closed at closing time', async () => {
  await renderPill({ hours: { days: createWeek() } });
  await screen.findByText('Open');

  setClock('17:00');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('a teammate starts a job that ends at a round time', async () => {
  await renderPill({ members: [buildMember({ role: 'teammate' })] });

  await pressButton('Status: Open');
  await pressButton(/^For 1 hour/);

  expect(await screen.findByText('On a job until 2:30 PM')).toBeOnTheScreen();
});

test('the end times follow the clock while the sheet stays open', async () => {
  await renderPill();
  await pressButton('Status: Open');

  setClock('16:00');

  expect(await screen.findByText('until 4:30 PM')).toBeOnTheScreen();
});

test('a picked time that has passed today means tomorrow', async () => {
  const backend = await renderPill();
  await pressButton('Status: Open');

  await pickDateTime('On a job until', '01:00');
  await pressButton('Set');

  await screen.findByText('On a job until 1:00 AM');
  expect(backend.listRequests('startBusyPeriod')).toEqual([{ until: '2026-10-06T08:00:00.000Z' }]);
});

test('a job ends by itself', async () => {
  await renderPill({ hours: BUSY_PERIOD });
  await screen.findByText('On a job until 2:30 PM');

  setClock('14:30');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

test('a job can be ended early', async () => {
  await renderPill({ hours: BUSY_PERIOD });

  await pressButton(/^Status: On a job/);
  await pressButton('I’m free now');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

test('the sheet shows why a job could not be started', async () => {
  const backend = await renderPill();
  await pressButton('Status: Open');
  backend.setReachable(false);

  await pressButton(/^For 1 hour/);

  expect(await screen.findByText(/can’t connect/)).toBeOnTheScreen();
});

test('the sheet warns that a job stops the whole team’s phones ringing', async () => {
  await renderPill({ members: [buildMember(), buildMember({ id: 'sam', role: 'teammate' })] });

  await pressButton('Status: Open');

  expect(screen.getByText(/^Nobody’s phone on the team will ring/)).toBeOnTheScreen();
});
