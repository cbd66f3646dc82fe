import websocket, { type WebSocket } from '@fastify/websocket';
import { parsePhoneNumber } from '@inbox/core/rules/phone-numbers';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { startSoftphone, type SoftphoneOptions } from '../carrier/softphone/start-softphone';
import { createLineState, LINE_PATH, lineCommandSchema } from './line-messages';
import { createPhoneLine } from './phone-line';

const MAX_MESSAGE_BYTES = 16 * 1024;
const commandMessageSchema = v.pipe(v.string(), v.parseJson(), lineCommandSchema);
const lineQuerySchema = v.object({ number: v.pipe(v.string(), v.transform(parsePhoneNumber)) });

function toSamples(data: Buffer): Int16Array {
  return Int16Array.from({ length: data.length / 2 }, (_, index) => data.readInt16LE(2 * index));
}

/** Browsers do not apply the same-origin policy to WebSockets. */
function isSameOrigin({ protocol, host, headers }: FastifyRequest): boolean {
  return headers.origin === `${protocol}://${host}`;
}

async function serveLine(
  socket: WebSocket,
  request: FastifyRequest,
  options: SoftphoneOptions,
): Promise<void> {
  const closed = new Promise((resolve) => socket.once('close', resolve));
  const phone = await startSoftphone(options);
  void closed.then(phone.stop);

  const line = createPhoneLine(phone, {
    onStateChange: (state) => socket.send(JSON.stringify(state)),
    onAudio: (samples) => socket.send(samples),
  });
  async function handleMessage(data: Buffer, isBinary: boolean): Promise<void> {
    if (isBinary) line.sendMicrophoneAudio(toSamples(data));
    else await line.executeCommand(v.parse(commandMessageSchema, data.toString()));
  }
  socket.on('message', (data: Buffer, isBinary) => {
    handleMessage(data, isBinary).catch((error: unknown) => request.log.error(error));
  });
}

/** Each open page is one softphone, registered with the carrier under the customer's number. */
export async function registerCallRoutes(
  http: FastifyInstance,
  carrier: Omit<SoftphoneOptions, 'number'>,
): Promise<void> {
  await http.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  http.get(LINE_PATH, { websocket: true }, async (socket, request) => {
    const { number } = v.parse(lineQuerySchema, request.query);
    if (!isSameOrigin(request)) socket.terminate();
    else if (number) await serveLine(socket, request, { ...carrier, number });
    else socket.send(JSON.stringify(createLineState('invalid_number')));
  });
}
