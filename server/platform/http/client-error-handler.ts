import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError } from 'fastify';
import { ApiError } from './api-error';

function toApiError({ code }: ConnectionError): ApiError {
  if (code === 'HPE_HEADER_OVERFLOW') {
    const message = `The URL and headers are over the ${maxHeaderSize / 1024} KB limit.`;
    return new ApiError(431, { code: 'too_large', message });
  }
  return code === 'ERR_HTTP_REQUEST_TIMEOUT'
    ? new ApiError(408, { code: 'bad_request', message: 'The request took too long to arrive.' })
    : new ApiError(400, { code: 'bad_request', message: 'The request is not valid HTTP.' });
}

/** Answers a request that Node's HTTP parser rejects. No reply object exists at that point. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  const { status, body } = toApiError(error);
  const content = JSON.stringify(body);
  const headerLines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(content)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${headerLines.join('\r\n')}\r\n\r\n${content}`);
  socket.destroy();
}
