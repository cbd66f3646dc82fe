import { randomUUID } from 'node:crypto';
import type { OutboundSms, SmsSender } from '@inbox/server/providers/telephony';
import sharp from 'sharp';
import { waitUntil } from '../support/wait-until';

export interface SmsSenderFixture {
  sendSms: SmsSender['sendSms'];
  businessNumber: string;
  mobileNumber: string;
  landlineNumber: string;
  /** Returns every text that has reached `mobileNumber`. */
  listReceivedTexts: () => Promise<Pick<OutboundSms, 'from' | 'body' | 'media'>[]>;
}

/** The behaviour that the server relies on in any SmsSender. */
export function describeSmsSenderContract(fixture: SmsSenderFixture) {
  const createSms = (overrides: Partial<OutboundSms> = {}): OutboundSms => ({
    idempotencyKey: randomUUID(),
    from: fixture.businessNumber,
    to: fixture.mobileNumber,
    body: `On my way ${randomUUID()}`,
    media: [],
    ...overrides,
  });

  const waitForTexts = ({ body }: OutboundSms, expectedCount = 1) =>
    waitUntil(async () => {
      const texts = (await fixture.listReceivedTexts()).filter((text) => text.body === body);
      expect(texts).toHaveLength(expectedCount);
      return texts;
    });

  test('delivers a Unicode text from the business number', async () => {
    const sms = createSms({ body: `¡Hola! 👍\n${randomUUID()}` });

    expect(await fixture.sendSms(sms)).toEqual({ outcome: 'accepted' });
    expect(await waitForTexts(sms)).toMatchObject([{ from: fixture.businessNumber }]);
  });

  test('delivers a picture', async () => {
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    const content = await image.png().toBuffer();
    const sms = createSms({ media: [{ name: 'leak.png', contentType: 'image/png', content }] });
    await fixture.sendSms(sms);

    expect(await waitForTexts(sms)).toMatchObject([{ media: [{ contentType: 'image/png' }] }]);
  });

  test('accepts a repeated idempotencyKey, concurrent or later, and sends one text', async () => {
    const [sms, laterSms] = [createSms(), createSms()];
    const results = await Promise.all([fixture.sendSms(sms), fixture.sendSms(sms)]);
    results.push(await fixture.sendSms(sms));
    // A duplicate would arrive before this text does.
    await fixture.sendSms(laterSms);
    await waitForTexts(laterSms);

    expect(results).toEqual(Array(3).fill({ outcome: 'accepted' }));
    await waitForTexts(sms, 1);
  });

  test('sends the same body again under a new idempotencyKey', async () => {
    const sms = createSms();
    await fixture.sendSms(sms);
    await fixture.sendSms(createSms({ body: sms.body }));

    await waitForTexts(sms, 2);
  });

  test('rejects a landline with a reason instead of throwing', async () => {
    const result = await fixture.sendSms(createSms({ to: fixture.landlineNumber }));

    expect(result).toEqual({ outcome: 'rejected', reason: expect.stringMatching(/\w/) });
  });
}
