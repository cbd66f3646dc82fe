import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connectToCarrier } from '../../test/support/test-carrier';
import { waitUntil } from '../../test/support/wait-until';
import { findFreePort, LOOPBACK_HOST } from '../server/ports';
import { startSoftphone } from './softphone/start-softphone';
import { spawnCarrier } from './spawn-carrier';
import { openUdpSocket } from './udp-socket';

const cleanups: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

test('names the SIP port when it is in use', async () => {
  const socket = await openUdpSocket(LOOPBACK_HOST);
  cleanups.push(socket.close);

  await expect(spawnCarrier({ sipPort: socket.port })).rejects.toThrow(
    `Port ${socket.port} is in use`,
  );
});

test('exits when its parent is killed', async () => {
  const script = `
    const { spawnCarrier } = await import('@inbox/dev/carrier/spawn-carrier');
    process.send((await spawnCarrier()).sipPort);`;
  const parent = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script], {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const [sipPort] = await once(parent, 'message');
  await expect(openUdpSocket(LOOPBACK_HOST, sipPort)).rejects.toThrow('EADDRINUSE');
  parent.kill('SIGKILL');

  cleanups.push((await waitUntil(() => openUdpSocket(LOOPBACK_HOST, sipPort))).close);
});

test('stop ends each call for the phone and for the server', async () => {
  const carrier = await spawnCarrier();
  const { handleEvent, disconnect } = connectToCarrier(carrier);
  const phone = await startSoftphone({ sipPort: carrier.sipPort, number: '+14155550123' });
  cleanups.push(phone.stop, disconnect, carrier.stop);
  const call = await phone.dial('+14155550900');
  await waitUntil(() => expect(handleEvent).toHaveBeenCalled());
  await carrier.stop();

  expect(await call.ended).toBe('no_answer');
  expect(handleEvent.mock.lastCall).toMatchObject([{ type: 'ended', reason: 'failed' }]);
});

test('a server reconnects to a restarted carrier and resends its command', async () => {
  const controlPort = await findFreePort();
  const firstCarrier = await spawnCarrier({ controlPort });
  const { callControl, handleEvent, disconnect } = connectToCarrier(firstCarrier);
  cleanups.push(disconnect);
  await firstCarrier.stop();
  const admission = callControl.admit({ callId: 'unknown' });
  const secondCarrier = await spawnCarrier({ controlPort });
  cleanups.push(secondCarrier.stop);

  expect(await admission).toBeNull();
  await secondCarrier.replayCall({ from: '+14155550123', to: '+14155550900' });
  expect(handleEvent).toHaveBeenCalledTimes(2);
});
