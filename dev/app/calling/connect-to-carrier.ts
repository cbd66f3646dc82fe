import { combineUnsubscribes } from '@inbox/app/providers/combine-unsubscribes';
import type { Lane } from '@inbox/app/providers/lane';
import * as v from 'valibot';
import { joinResponseSchema, type JoinRequest } from '../../carrier/signalling';
import type { DataChannel, PeerConnection } from './calling-platform';

const CONNECT_TIMEOUT_MS = 20_000;

interface ConnectOptions extends Omit<JoinRequest, 'offer'> {
  lane: Lane;
  connection: PeerConnection;
  channel: DataChannel;
}

/**
 * Exchanges SDP on `lane`, and resolves once `channel` is open. The offer needs no ICE candidates:
 * the carrier learns this device's address from its connectivity checks.
 */
export async function connectToCarrier(options: ConnectOptions): Promise<void> {
  const { lane, connection, channel, ticket, requestId } = options;
  await connection.setLocalDescription();
  const offer = v.parse(v.string(), connection.localDescription?.sdp);
  const sendRequest = (): void => lane.send({ requestId, ticket, offer } satisfies JoinRequest);
  const cleanups: (() => void)[] = [];

  await new Promise<void>((resolve, reject) => {
    const fail = (cause: string): void => reject(new Error(`Cannot join the call: ${cause}`));

    function handleMessage(payload: unknown): void {
      if (!v.is(joinResponseSchema, payload) || payload.requestId !== requestId) return;
      stopSignalling();
      if (payload.answer === null) fail('the carrier refused the ticket');
      else connection.setRemoteDescription({ type: 'answer', sdp: payload.answer }).catch(reject);
    }

    // The lane drops payloads while its socket is closed, so a reconnect repeats the request.
    const stopSignalling = combineUnsubscribes([
      lane.onMessage(handleMessage),
      lane.onConnect(sendRequest),
    ]);
    const timeout = setTimeout(() => fail('the connection timed out'), CONNECT_TIMEOUT_MS);
    cleanups.push(stopSignalling, () => clearTimeout(timeout));
    channel.onopen = () => resolve();
    channel.onclose = () => fail('the carrier closed the connection');
    connection.onconnectionstatechange = () => {
      if (connection.connectionState === 'failed') fail('the connection failed');
    };
    sendRequest();
  }).finally(combineUnsubscribes(cleanups));
}
