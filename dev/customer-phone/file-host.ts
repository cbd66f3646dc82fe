import type { FastifyInstance } from 'fastify';
import type { FileLink } from './page-models';

interface HostedFile {
  name: string;
  contentType: string;
  content: Buffer;
}

export type HostFile = (file: HostedFile) => FileLink;

/** Serves attachments and mail bodies from memory, sandboxed so that none can run a script. */
export function registerFileHost(http: FastifyInstance): HostFile {
  const files: HostedFile[] = [];

  http.get<{ Params: { index: string } }>('/files/:index', (request, reply) => {
    const file = files[Number(request.params.index)];
    if (!file) return reply.code(404).send();
    return reply
      .type(file.contentType)
      .header(
        'content-security-policy',
        "sandbox allow-popups allow-popups-to-escape-sandbox; default-src 'none'; img-src data:; style-src 'unsafe-inline'",
      )
      .send(file.content);
  });

  return (file) => {
    const index = files.push(file) - 1;
    return {
      name: file.name,
      url: `/files/${index}`,
      isImage: file.contentType.startsWith('image/'),
    };
  };
}
