import formBody from '@fastify/formbody';
import { fastify, type FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { sendPage } from '../../../server/platform/pages/send-page';
import { zoneRecordSchema, type Zone, type ZoneRecord } from './zone';

const TITLE = 'Local DNS';

const STYLES = /* css */ `
main { display: grid; gap: 16px; width: min(640px, 100% - 32px); margin: 32px auto; }
h2 { font-size: 1.25rem; }
.record { grid-template-columns: 1fr auto; align-items: start; overflow-wrap: anywhere; }
.record code { display: block; font-size: 0.8125rem; }
.record button { background: var(--fill); color: var(--danger); }
`;

const fieldSchema = v.optional(v.pipe(v.string(), v.trim()), '');
const formSchema = v.object({
  domain: fieldSchema,
  type: fieldSchema,
  host: fieldSchema,
  value: fieldSchema,
});

type RecordForm = v.InferOutput<typeof formSchema>;

/** Reads the host as DNS providers do: "@", a name relative to the domain, or a full name. */
function getFullHost({ host, domain }: RecordForm): string {
  if (host === '@' || host === '') return domain;
  return `.${host}`.endsWith(`.${domain}`) ? host : `${host}.${domain}`;
}

function PublishedRecord({ record }: { record: ZoneRecord }): ReactElement {
  return (
    <form className="record" method="post" action="/remove">
      <p>
        <b>{record.type}</b> {record.host}
        <code className="secondary">{record.value}</code>
      </p>
      {Object.entries(record).map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      <button>Remove</button>
    </form>
  );
}

interface ZonePageProps {
  records: ZoneRecord[];
  form: RecordForm;
  error?: string;
}

function ZonePage({ records, form, error }: ZonePageProps): ReactElement {
  return (
    <main>
      <style>{STYLES}</style>
      <form className="card" method="post" action="/">
        <h1>{TITLE}</h1>
        <p className="secondary">
          This page stands in for your domain’s DNS provider. Copy each record here from Settings,
          Addresses, then check the domain again in the app.
        </p>
        <label>
          Domain
          <input name="domain" placeholder="acmeplumbing.com" defaultValue={form.domain} required />
        </label>
        <label>
          Type
          <select name="type" defaultValue={form.type}>
            <option>TXT</option>
            <option>MX</option>
          </select>
        </label>
        <label>
          Host
          <input name="host" placeholder="@" defaultValue={form.host} />
        </label>
        <label>
          Value
          <input name="value" defaultValue={form.value} required />
        </label>
        {error && (
          <p className="error" role="alert">
            {error}
          </p>
        )}
        <button>Publish record</button>
      </form>
      <section className="card">
        <h2>Published records</h2>
        {records.length === 0 && <p className="secondary">Nothing is published yet.</p>}
        {records.map((record) => (
          <PublishedRecord key={JSON.stringify(record)} record={record} />
        ))}
      </section>
    </main>
  );
}

export async function createZonePageServer(zone: Zone): Promise<FastifyInstance> {
  const http = fastify({ forceCloseConnections: true });
  await http.register(formBody);

  http.get('/', (request, reply) => {
    const form = v.parse(formSchema, request.query);
    return sendPage(reply, TITLE, <ZonePage records={zone.listRecords()} form={form} />);
  });
  http.post('/', (request, reply) => {
    const form = v.parse(formSchema, request.body);
    const record = v.safeParse(zoneRecordSchema, { ...form, host: getFullHost(form) });
    if (!record.success) {
      const error = record.issues[0].message;
      const page = <ZonePage records={zone.listRecords()} form={form} error={error} />;
      return sendPage(reply.status(400), TITLE, page);
    }
    zone.publishRecord(record.output);
    return reply.redirect(`/?domain=${encodeURIComponent(form.domain)}`, 303);
  });
  http.post('/remove', (request, reply) => {
    zone.removeRecord(v.parse(zoneRecordSchema, request.body));
    return reply.redirect('/', 303);
  });
  return http;
}
