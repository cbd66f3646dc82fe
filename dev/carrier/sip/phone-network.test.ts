import fc from 'fast-check';
import { createCallSteps } from '../../../test/contracts/call-fixture';
import {
  openRawSipClient,
  RAW_CLIENT_NUMBER,
  type RawSipClient,
} from '../../../test/support/raw-sip-client';
import { setUpTestCarrier } from '../../../test/support/test-carrier';
import { waitUntil } from '../../../test/support/wait-until';

const fixture = setUpTestCarrier();
const steps = createCallSteps(fixture);
let client: RawSipClient;

beforeEach(async () => {
  client = await openRawSipClient(fixture.carrier.sipPort);
});
afterEach(() => client.close());

async function answerInvite(sdp = client.formatSdp()) {
  client.sendRequest('INVITE', { sdp });
  const { callId } = await steps.waitForEvent('incoming');
  const { audio } = await steps.joinCall((await fixture.callControl.admit({ callId }))!.ticket);
  return { audio, response: await client.waitForResponse(200) };
}

/** Resolves once the carrier has handled every earlier datagram. */
async function waitForRoundTrip(sequenceNumber = 100) {
  client.sendRequest('OPTIONS', { sequenceNumber });
  await client.waitForResponse(200, sequenceNumber);
}

const waitForAudio = () => waitUntil(() => expect(client.rtpPackets).not.toHaveLength(0));

test.each([
  ['4155550177', '+14155550177'],
  ['%2B14155550177', '+14155550177'],
  ['72975', '72975'],
  ['Anonymous', 'anonymous'],
  ['a\0b', 'anonymous'],
])('reports the From user %j as %j', async (user, expected) => {
  client.sendRequest('INVITE', { from: user });

  expect((await steps.waitForEvent('incoming')).from).toBe(expected);
});

test('withholds the number of a caller who requests privacy', async () => {
  client.sendRequest('INVITE', { headers: ['Privacy: id'] });

  expect((await steps.waitForEvent('incoming')).from).toBe('anonymous');
});

test('reads a dialed number that has no country code', async () => {
  client.sendRequest('INVITE', { to: '415-555-0900' });

  expect((await steps.waitForEvent('incoming')).to).toBe('+14155550900');
});

test('responds 404 to a dialed user that is not a phone number', async () => {
  client.sendRequest('INVITE', { to: 'reception' });

  await client.waitForResponse(404);
  expect(steps.listEvents()).toEqual([]);
});

test('responds 488 to an offer without PCMU', async () => {
  client.sendRequest('INVITE', { sdp: client.formatSdp('8') });

  await client.waitForResponse(488);
  expect(steps.listEvents()).toEqual([]);
});

test('a retransmitted INVITE starts no second call', async () => {
  client.sendRequest('INVITE');
  client.sendRequest('INVITE');
  client.sendRequest('CANCEL');

  await steps.waitForEvent('ended');
  expect(steps.listEvents()).toMatchObject([{ type: 'incoming' }, { type: 'ended' }]);
});

test('responds 200 to a CANCEL and 487 to its INVITE', async () => {
  client.sendRequest('INVITE');
  client.sendRequest('CANCEL');

  expect((await client.waitForResponse(200)).headers.cseq.method).toBe('CANCEL');
  expect((await client.waitForResponse(487)).headers.cseq.method).toBe('INVITE');
});

test('retransmits a 200 that is not acknowledged', async () => {
  await answerInvite();

  await waitUntil(() => expect(client.listResponses(200).length).toBeGreaterThan(1));
});

test('accepts the audio of a video call and rejects its video', async () => {
  const { response } = await answerInvite(client.formatSdp('8 0', 'm=video 9 RTP/AVP 96'));

  expect(response.content).toMatch(/^m=audio [1-9]\d* RTP\/AVP 0\r$[^]*^m=video 0 /m);
});

test('takes the answer from the ACK when the INVITE has no offer', async () => {
  const { response } = await answerInvite('');
  client.sendRequest('ACK', { sdp: client.formatSdp() });

  expect(response.content).toContain('PCMU/8000');
  await waitForAudio();
});

test('sends digits with the payload type that the phone offered', async () => {
  const { audio } = await answerInvite(
    client.formatSdp('0 97', 'a=rtpmap:97 telephone-event/8000'),
  );
  audio.sendDigits('5');

  await waitUntil(() => {
    expect(client.rtpPackets.find(({ payloadType }) => payloadType === 97)?.payload[0]).toBe(5);
  });
});

test('sends no audio to a phone on hold, and resumes afterwards', async () => {
  await answerInvite();
  client.sendRequest('INVITE', { sequenceNumber: 2, sdp: client.formatSdp('0', 'a=sendonly') });
  expect((await client.waitForResponse(200, 2)).content).toContain('a=recvonly');
  await waitForRoundTrip();

  client.rtpPackets.length = 0;
  const responseCount = client.listResponses(200, 2).length;
  await waitUntil(() => expect(client.listResponses(200, 2).length).toBeGreaterThan(responseCount));
  expect(client.rtpPackets).toEqual([]);

  client.sendRequest('INVITE', { sequenceNumber: 3, sdp: client.formatSdp() });
  await waitForAudio();
});

test('calls an unregistered phone back at the address of its last call', async () => {
  client.sendRequest('INVITE');
  client.sendRequest('CANCEL');
  await steps.waitForEvent('ended');
  await steps.joinCall((await steps.placeOutboundCall(RAW_CLIENT_NUMBER)).ticket);

  expect((await client.waitForRequest('INVITE')).uri).toContain(RAW_CLIENT_NUMBER);
});

test('keeps serving after requests with a missing range of characters', async () => {
  const request = client.formatRequest('INVITE', { to: 'nobody', sdp: client.formatSdp() });
  const ranges = fc.sample(fc.tuple(fc.nat(request.length), fc.nat(60)), { seed: 1, numRuns: 200 });

  for (const [index, [start, length]] of ranges.entries()) {
    const uniqueRequest = request.replace('Call-ID: ', `Call-ID: ${index}-`);
    client.sendText(uniqueRequest.slice(0, start) + uniqueRequest.slice(start + length));
    if (index % 20 === 19) await waitForRoundTrip(index);
  }
  expect(client.listResponses(404).length).toBeGreaterThan(0);
});
