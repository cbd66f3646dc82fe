import { randomUUID } from 'node:crypto';
import { lightPalette } from '@inbox/core/palette';
import sharp from 'sharp';
import type { ApiClient } from '../client/api-client';
import { DEMO_BUSINESS, DEMO_OWNER_NAME } from './demo-business';

const SAVED_REPLIES = {
  'On my way': "On my way, I'll be there in about 20 minutes.",
  'Send a photo': 'Could you text me a photo of the problem? It helps me bring the right parts.',
  'Call-out fee': 'The call-out is $89, and it comes off the bill if you go ahead with the work.',
  'Thank you': 'Thanks for having us out. If anything drips, just text this number.',
};

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200">
  <rect width="200" height="200" rx="44" fill="${lightPalette.accent}"/>
  <path d="M100 36c26 34 44 58 44 84a44 44 0 0 1-88 0c0-26 18-50 44-84z" fill="white"/>
</svg>`;

export async function applyDemoSettings(api: ApiClient): Promise<void> {
  const weekday = { open: true, start: '07:30', end: '18:00' };
  const saturday = {
    open: true,
    start: '09:00',
    end: '12:00',
    secondWindow: { start: '13:00', end: '16:00' },
  };
  const year = new Date().getFullYear();
  await api.updateBusinessHours({
    days: [weekday, weekday, weekday, weekday, weekday, saturday, { ...weekday, open: false }],
    holidays: [`${year}-12-25`, `${year + 1}-01-01`],
    closedGreeting: `You've reached ${DEMO_BUSINESS.name} after hours. Leave a message and we'll call you first thing.`,
    // A trial call should ring at whatever hour the demo is opened.
    ringOutsideHours: true,
    missedCallTextEnabled: true,
    urgentEnabled: true,
  });
  await api.updateDisplayName({ displayName: DEMO_OWNER_NAME });

  for (const [title, body] of Object.entries(SAVED_REPLIES)) {
    await api.putSavedReply({ id: randomUUID(), title, body });
  }

  const logo = await api.uploadFile({
    name: 'logo.png',
    content: await sharp(Buffer.from(LOGO_SVG)).png().toBuffer(),
  });
  await api.updateSignature({
    name: DEMO_BUSINESS.name,
    text: 'Licensed and insured\nCall or text (415) 555-0999',
    logoUploadId: logo.id,
  });
}
