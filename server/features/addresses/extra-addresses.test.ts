import { randomUUID } from 'node:crypto';
import type { Domain, EmailAddress } from '@inbox/core/contract/addresses';
import type { TestBusiness } from '../../../test/support/test-business';
import {
  addVerifiedDomain,
  receiveEmail,
  sendEmail,
  verifyDkim,
  waitForSentEmail,
} from '../../../test/support/test-mail';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

const server = setUpTestServer();
let business: TestBusiness;
let domain: Domain;
let hello: EmailAddress;

beforeEach(async () => {
  business = await server.createBusiness();
  await business.setPlan({ plan: 'business' });
  domain = await addVerifiedDomain(server, business, `${randomUUID()}.test`);
  hello = await addAddress('Hello');
});

const addAddress = (localPart: string) =>
  business.api.addAddress({ localPart, domainId: domain.id });

test('a reply comes from the address that was written to, signed with its domain’s key', async () => {
  await receiveEmail(server, { to: hello.address });
  await sendEmail(business);

  const { raw } = await waitForSentEmail(server, `hello@${domain.name}`);
  expect(await verifyDkim(server, raw)).toEqual({ result: 'pass', signingDomain: domain.name });
});

test('one email to two addresses of a business makes one item', async () => {
  await receiveEmail(server, { to: [hello.address, business.address] });

  expect(await business.listNewestItems()).toHaveLength(1);
});

test('mail for the postmaster of a custom domain arrives in its inbox', async () => {
  await receiveEmail(server, { to: `postmaster@${domain.name}` });

  expect(await business.listNewestItems()).toHaveLength(1);
});

test('the change feed announces a new address', async () => {
  const { sequence } = await business.api.getChanges();
  const { address } = await addAddress('support');

  const changes = await business.api.getChanges({ since: sequence });
  expect(changes.business?.senderAddresses).toEqual([business.address, hello.address, address]);
});

describe.each<[string, () => Promise<unknown>]>([
  ['a downgrade to Solo', () => business.setPlan({ plan: 'solo' })],
  ['removing the address', () => business.api.removeAddress({ id: hello.id })],
  ['removing the domain', () => business.api.removeDomain({ id: domain.id })],
  [
    'the domain fails verification',
    () => {
      domain.dnsRecords.forEach(server.dnsServer.removeRecord);
      return business.api.checkDomain({ id: domain.id });
    },
  ],
])('after %s', (_, stopAddress) => {
  beforeEach(stopAddress);

  test('the address gets 550', async () => {
    await expect(receiveEmail(server, { to: hello.address })).rejects.toMatchObject({
      responseCode: 550,
    });
  });

  test('the address cannot send', async () => {
    await expect(sendEmail(business, { from: hello.address })).rejects.toMatchObject({
      field: 'from',
    });
  });
});

test('after a downgrade, a reply comes from the free address', async () => {
  await receiveEmail(server, { to: hello.address });
  await business.setPlan({ plan: 'solo' });

  expect(await sendEmail(business)).toMatchObject({ fromAddr: business.address });
});

test('an email that is still queued at a downgrade fails, with the reason', async () => {
  jest.spyOn(server.mailCatcher, 'acceptMail').mockImplementationOnce(async () => {
    await business.setPlan({ plan: 'solo' });
    throw Object.assign(new Error('Try later'), { responseCode: 451 });
  });
  await sendEmail(business, { from: hello.address });

  await waitUntil(async () =>
    expect(await business.listNewestItems()).toMatchObject([
      { status: 'failed', failureReason: `You can no longer send from ${hello.address}.` },
    ]),
  );
});

test('an unverified claim to the same address receives nothing', async () => {
  const claimant = await server.createBusiness();
  await claimant.setPlan({ plan: 'business' });
  const claim = await claimant.api.addDomain({ name: domain.name });
  await claimant.api.addAddress({ localPart: 'hello', domainId: claim.id });
  await receiveEmail(server, { to: hello.address });

  expect((await claimant.api.listConversations()).conversations).toEqual([]);
});

test('simultaneous requests leave ten extra addresses', async () => {
  await Promise.allSettled(Array.from({ length: 12 }, (_, index) => addAddress(`team${index}`)));

  const { addresses } = await business.api.getAddressSettings();
  expect(addresses.filter(({ isPrimary }) => !isPrimary)).toHaveLength(10);
});

test('refuses the same address twice', async () => {
  await expect(addAddress('hello')).rejects.toMatchObject({ status: 409, field: 'localPart' });
});

test('adding requires the Business plan', async () => {
  await business.setPlan({ plan: 'solo' });

  await expect(addAddress('support')).rejects.toMatchObject({ code: 'business_plan_required' });
});

test('a removed address on the app’s domain is never given out again', async () => {
  const { id } = await business.api.addAddress({ localPart: 'acme-quotes' });
  await business.api.removeAddress({ id });

  await expect(business.api.addAddress({ localPart: 'acme-quotes' })).rejects.toThrow('taken');
});

test('the free address cannot be removed', async () => {
  const { addresses } = await business.api.getAddressSettings();

  await expect(business.api.removeAddress({ id: addresses[0]!.id })).rejects.toMatchObject({
    code: 'primary_address',
  });
});
