import fc from 'fast-check';
import { getNextCall, type Call, type CallMachineEvent } from './call-machine';

const RINGING_CALL = {
  state: 'ringing',
  ringingDevices: [
    { deviceId: 'phone', memberId: 'owner', hasAcknowledged: false },
    { deviceId: 'tablet', memberId: 'owner', hasAcknowledged: false },
    { deviceId: 'other', memberId: 'teammate', hasAcknowledged: false },
  ],
  isAcknowledgementOverdue: false,
  deviceId: null,
  hasDeclineText: false,
} as Call;

const EVENTS: CallMachineEvent[] = [
  ...RINGING_CALL.ringingDevices.flatMap(({ deviceId, memberId }): CallMachineEvent[] => [
    { type: 'acknowledge', deviceId },
    { type: 'answer', deviceId },
    { type: 'hang_up', deviceId },
    { type: 'unsubscribe', deviceIds: [deviceId] },
    { type: 'decline', memberId, hasText: false },
  ]),
  { type: 'acknowledge_timeout' },
  { type: 'state_timeout', state: 'ringing' },
  { type: 'state_timeout', state: 'connecting' },
  { type: 'provider_connected', connectedAt: '2026-10-02T17:04:11.000Z' },
  { type: 'provider_ended', reason: 'remote_hung_up' },
];

/** Passes `check` every call of a random event sequence, in order, and the events. */
function checkHistories(check: (history: Call[], events: CallMachineEvent[]) => void) {
  const property = fc.property(fc.array(fc.constantFrom(...EVENTS)), (events) => {
    const history = [RINGING_CALL];
    for (const event of events) history.push(getNextCall(history.at(-1)!, event));
    check(history, events);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('a repeated event changes nothing', () => {
  checkHistories(([, ...results], events) => {
    expect(results.map((call, index) => getNextCall(call, events[index]!))).toEqual(results);
  });
});

test('no state is entered twice', () => {
  checkHistories((history) => {
    const states = history.map((call) => call.state);
    const enteredStates = states.filter((state, index) => state !== states[index - 1]);
    expect(enteredStates).toEqual([...new Set(states)]);
  });
});

test('at most one device ever claims the call', () => {
  checkHistories((history) => {
    expect(new Set(history.flatMap((call) => call.deviceId ?? [])).size).toBeLessThanOrEqual(1);
  });
});

test('two timeouts end a call in any state', () => {
  const timeOut = (call: Call) => getNextCall(call, { type: 'state_timeout', state: call.state });
  checkHistories((history) => {
    expect(timeOut(timeOut(history.at(-1)!)).state).toBe('ended');
  });
});
