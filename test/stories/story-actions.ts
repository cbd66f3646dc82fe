import { encodeWav } from '@inbox/dev/carrier/audio/codecs';
import type { SoftphoneCall } from '@inbox/dev/carrier/softphone/softphone-call';
import type { Page } from 'playwright-core';
import { getButton, getField } from '../browser/app-actions';
import type { BrowserHarness } from '../browser/set-up-browser-test';
import type { TestBusiness } from '../support/test-business';
import { waitUntil } from '../support/wait-until';

/** `label` is matched against the row's accessibility label. */
export const getInboxRow = (app: Page, label: string | RegExp) =>
  app.getByTestId('inbox-row').and(app.getByRole('button', { name: label }));

export async function chooseConversationOption(app: Page, option: string) {
  await getButton(app, 'Conversation options').click();
  await getButton(app, option).click();
}

export async function sendMessage(app: Page, body: string) {
  await getField(app, 'Message').fill(body);
  await getButton(app, 'Send').click();
}

/** From the Business hours screen, opens the row `title`, runs `fillForm` and saves. */
export async function editHoursSetting(app: Page, title: string, fillForm: () => Promise<void>) {
  await getButton(app, new RegExp(`^${title}`)).click();
  await fillForm();
  await getButton(app, 'Save').click();
  await getButton(app, 'Edit hours').waitFor();
}

export const listTextBodies = (business: TestBusiness, to: string) =>
  business.listSentTexts().flatMap((text) => (text.to === to ? [text.body] : []));

/** Waits until the texts that `to` has received match `patterns`, one each and in order. */
export const waitForTexts = (business: TestBusiness, to: string, patterns: RegExp[]) =>
  waitUntil(() =>
    expect(listTextBodies(business, to)).toEqual(
      patterns.map((pattern) => expect.stringMatching(pattern)),
    ),
  );

/** Hangs up at the voicemail beep, and returns a transcript of what the caller heard. */
export async function transcribeGreeting({ context }: BrowserHarness, call: SoftphoneCall) {
  await call.waitForBeep();
  const content = encodeWav(call.getReceivedAudio());
  call.hangUp();
  const { transcription } = context.providers;
  return (await transcription.transcribe({ content, contentType: 'audio/wav' })).text;
}
