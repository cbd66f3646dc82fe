import { randomUUID } from 'node:crypto';
import type { Domain, RecordPurpose } from '@inbox/core/contract/addresses';
import type { TestBusiness } from '../../../test/support/test-business';
import { addVerifiedDomain } from '../../../test/support/test-mail';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';
import { enqueueDomainChecks } from './domain-jobs';

const server = setUpTestServer();
let business: TestBusiness;
let name: string;

async function createUpgradedBusiness() {
  const newBusiness = await server.createBusiness();
  await newBusiness.setPlan({ plan: 'business' });
  return newBusiness;
}

beforeEach(async () => {
  business = await createUpgradedBusiness();
  name = `${randomUUID()}.test`;
  server.dnsServer.setResponding(true);
});

const getRecord = (domain: Domain, purpose: RecordPurpose) =>
  domain.dnsRecords.find((record) => record.purpose === purpose)!;
const checkDomain = ({ id }: Domain) => business.api.checkDomain({ id });

describe('adding', () => {
  test.each([
    [' Acme.COM. ', 'acme.com'],
    ['https://www.acme.com/', 'acme.com'],
    ['http://shop.acme.co.uk:8080/contact?a=b', 'shop.acme.co.uk'],
    ['rosa@acme.com', 'acme.com'],
    ['Bücher.de', 'xn--bcher-kva.de'],
  ])('reads %j as %s', async (typedName, expectedName) => {
    expect((await business.api.addDomain({ name: typedName })).name).toBe(expectedName);
  });

  test.each([
    '',
    'acme',
    'acme plumbing.com',
    'a..com',
    '-a.com',
    'co.uk',
    '192.0.2.1',
    `${'a'.repeat(64)}.com`,
    'inbox.test',
    'shop.inbox.test',
  ])('refuses %j', async (typedName) => {
    await expect(business.api.addDomain({ name: typedName })).rejects.toMatchObject({
      status: 400,
      field: 'name',
    });
  });

  test('refuses the same domain twice', async () => {
    await business.api.addDomain({ name });

    await expect(business.api.addDomain({ name })).rejects.toThrow('already added');
  });

  test('requires the Business plan', async () => {
    await business.setPlan({ plan: 'solo' });

    await expect(business.api.addDomain({ name })).rejects.toMatchObject({
      code: 'business_plan_required',
    });
  });

  test('gives hosts relative to the registered domain', async () => {
    const domain = await business.api.addDomain({ name: 'shop.acme.co.uk' });

    expect(getRecord(domain, 'ownership').relativeHost).toBe('_inbox-verify.shop');
  });

  test('offers a subdomain if the domain already receives mail elsewhere', async () => {
    server.dnsServer.publishRecord({ type: 'MX', host: name, value: 'mx.other.test' });

    expect(await business.api.addDomain({ name })).toMatchObject({
      otherMailServers: ['mx.other.test'],
      suggestedSubdomain: `inbox.${name}`,
    });
  });

  test('proposes the merged SPF record', async () => {
    server.dnsServer.publishRecord({ type: 'TXT', host: name, value: 'v=spf1 mx -all' });

    expect(getRecord(await business.api.addDomain({ name }), 'spf')).toMatchObject({
      value: 'v=spf1 mx include:inbox.test -all',
      status: 'different',
    });
  });

  test('stores the DKIM private key encrypted', async () => {
    const { id } = await business.api.addDomain({ name });
    const { dkimKey } = await server.context.db
      .selectFrom('domains')
      .select('dkimKey')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();

    expect(atob(dkimKey.encryptedPrivateKey)).not.toContain('PRIVATE KEY');
  });
});

describe('checking', () => {
  test('reports each record, and stays pending until all are published', async () => {
    const domain = await business.api.addDomain({ name });
    server.dnsServer.publishRecord(getRecord(domain, 'ownership'));
    server.dnsServer.publishRecord({ ...getRecord(domain, 'dkim'), value: 'v=DKIM1; p=MIIB' });

    expect(await checkDomain(domain)).toMatchObject({
      verification: 'pending',
      dnsRecords: ['found', 'different', 'missing', 'missing'].map((status) => ({ status })),
    });
  });

  test('the hourly check verifies a domain whose records are published', async () => {
    (await business.api.addDomain({ name })).dnsRecords.forEach(server.dnsServer.publishRecord);
    await enqueueDomainChecks(server.context);

    await waitUntil(async () =>
      expect((await business.api.getAddressSettings()).domains).toMatchObject([
        { verification: 'verified' },
      ]),
    );
  });

  test.each<[RecordPurpose, string]>([
    ['ownership', 'failed'],
    ['spf', 'verified'],
  ])('without its %s record a verified domain is %s', async (purpose, verification) => {
    const domain = await addVerifiedDomain(server, business, name);
    server.dnsServer.removeRecord(getRecord(domain, purpose));

    expect(await checkDomain(domain)).toMatchObject({ verification });
  });

  test('a DNS timeout does not un-verify', async () => {
    const domain = await addVerifiedDomain(server, business, name);
    server.dnsServer.setResponding(false);

    const checkedDomain = await checkDomain(domain);
    expect(checkedDomain.verification).toBe('verified');
    expect(getRecord(checkedDomain, 'ownership').status).toBe('unknown');
  });
});

describe('two businesses claim one domain', () => {
  test('an unverified claim does not block the real owner', async () => {
    await (await createUpgradedBusiness()).api.addDomain({ name });

    expect((await addVerifiedDomain(server, business, name)).verification).toBe('verified');
  });

  test('the records of one do not verify the other', async () => {
    await addVerifiedDomain(server, await createUpgradedBusiness(), name);

    expect((await business.api.addDomain({ name })).verification).toBe('pending');
  });

  test('the second waits while the ownership record of the first is published', async () => {
    await addVerifiedDomain(server, await createUpgradedBusiness(), name);

    expect(await addVerifiedDomain(server, business, name)).toMatchObject({
      verification: 'pending',
      isVerifiedElsewhere: true,
    });
  });

  test('the second takes over once that record is removed', async () => {
    const previousDomain = await addVerifiedDomain(server, await createUpgradedBusiness(), name);
    server.dnsServer.removeRecord(getRecord(previousDomain, 'ownership'));

    expect((await addVerifiedDomain(server, business, name)).verification).toBe('verified');
  });
});
