import { randomUUID } from 'node:crypto';
import { buildHttpRequest, type Route } from '@inbox/core/contract/route';
import type { ApiClient } from '@inbox/dev/client/api-client';
import { CUSTOMER_PHONE, OTHER_CUSTOMER_PHONE, TEST_PASSWORD } from '../support/test-business';
import { createWeek } from '../support/test-hours';
import { CUSTOMER_EMAIL } from '../support/test-mail';
import { createUniqueEmail } from '../support/test-teammate';
import type { ApiRoute } from './api-routes';
import { getTimeInOneHour, type PopulatedBusiness } from './populated-business';

export type RouteInput = Record<string, unknown>;

/** Returns a valid input, with every text field set, for each route that takes one. */
export function createRouteInputs(
  { ids, email, inviteCode: code }: PopulatedBusiness,
  generateId: () => string = randomUUID,
): Partial<Record<ApiRoute, RouteInput>> {
  const [text, password, time] = ['Leaking tap', TEST_PASSWORD, getTimeInOneHour()];
  const contactDetails = {
    name: text,
    note: text,
    phones: [CUSTOMER_PHONE],
    emails: [CUSTOMER_EMAIL],
  };
  const message = { body: text, attachmentIds: [ids.file], sendAt: new Date(0).toISOString() };
  const suggestion = { id: ids.contact, address: OTHER_CUSTOMER_PHONE };

  return {
    'POST /v1/auth/sign-up': { email: createUniqueEmail(), password },
    'POST /v1/auth/sign-in': { email, password },
    'POST /v1/auth/password-reset': { email },
    'POST /v1/auth/password': { currentPassword: password, newPassword: password },
    'POST /v1/me/deletion': { password: 'not-the-password' },
    'GET /v1/onboarding/address': { localPart: 'unused' },
    'GET /v1/numbers/available': { type: 'local', areaCode: '415' },
    'POST /v1/numbers/reservation': { e164: '+14155550950' },
    'POST /v1/workspace': { name: text, localPart: 'unused', timeZone: 'UTC' },
    'PATCH /v1/workspace': { name: text, timeZone: 'UTC' },

    'POST /v1/team/invites': { email: createUniqueEmail() },
    'POST /v1/team/invites/:id/resend': { id: ids.invitedMember },
    'POST /v1/team/invites/lookup': { code },
    'POST /v1/team/invites/accept': { code, displayName: text },
    'POST /v1/team/join': { code, displayName: text, password },
    'PATCH /v1/team/me': { displayName: text },
    'DELETE /v1/team/members/:id': { id: ids.teammate },
    'PUT /v1/push-token': { pushToken: randomUUID() },

    'GET /v1/changes': { since: '1', historyId: randomUUID() },
    'GET /v1/conversations': { filter: 'all', q: 'secret', cursor: '' },
    'GET /v1/conversations/:id/items': { id: ids.contact, cursor: '' },
    'POST /v1/conversations/:id/read': { id: ids.contact },
    'PATCH /v1/conversations/:id': {
      id: ids.contact,
      assigneeId: ids.teammate,
      waitingSince: time,
      snoozedUntil: time,
    },
    'POST /v1/conversations/:id/suggestion/accept': suggestion,
    'POST /v1/conversations/:id/suggestion/dismiss': suggestion,
    'PUT /v1/notes/:id': { id: generateId(), conversationId: ids.contact, body: text },
    'PUT /v1/texts/:id': { id: generateId(), to: CUSTOMER_PHONE, ...message },
    'PUT /v1/emails/:id': {
      id: generateId(),
      to: CUSTOMER_EMAIL,
      cc: ['al@example.org'],
      from: ids.sender,
      subject: text,
      replyToItemId: ids.email,
      ...message,
    },
    'GET /v1/emails/:id/html': { id: ids.email, remoteImages: 'blocked' },
    'POST /v1/items/:id/retry': { id: ids.scheduledText },
    'DELETE /v1/items/:id': { id: ids.scheduledText },
    'GET /v1/files/:id': { id: ids.file },
    'GET /v1/files/:id/link': { id: ids.file },
    'PUT /v1/files/:id': { id: ids.file, name: text },

    'GET /v1/calls': { cursor: '' },
    'POST /v1/calls': { id: generateId(), to: CUSTOMER_PHONE },
    'POST /v1/calls/:id/answer': { id: ids.ringingCall },
    'POST /v1/calls/:id/decline': { id: ids.ringingCall, text: { id: generateId(), body: text } },
    'POST /v1/calls/:id/end': { id: ids.ringingCall },

    'GET /v1/contacts': { q: 'secret', cursor: '' },
    'GET /v1/contacts/by-address': { address: CUSTOMER_PHONE },
    'GET /v1/contacts/:id': { id: ids.contact },
    'POST /v1/contacts': {
      ...contactDetails,
      phones: ['415-555-0125'],
      emails: ['al@example.org'],
    },
    'PATCH /v1/contacts/:id': { id: ids.contact, ...contactDetails },
    'DELETE /v1/contacts/:id': { id: ids.contact },
    'POST /v1/contacts/merge': {
      id: ids.contact,
      otherContactIds: [ids.otherContact],
      ...contactDetails,
    },
    'PUT /v1/contacts/:id/blocked': { id: ids.contact, isBlocked: true },
    'GET /v1/blocked': { cursor: '' },
    'POST /v1/blocked': { address: CUSTOMER_PHONE },

    'PUT /v1/business-hours': {
      days: createWeek(),
      holidays: ['2026-12-25'],
      afterHoursSms: text,
      afterHoursEmail: text,
      greeting: text,
      closedGreeting: text,
      missedCallText: text,
    },
    'PUT /v1/busy-period': { until: time },
    'PUT /v1/saved-replies/:id': { id: ids.savedReply, title: text, body: text },
    'PUT /v1/saved-replies/:id/position': { id: ids.savedReply, position: 0 },
    'DELETE /v1/saved-replies/:id': { id: ids.savedReply },
    'PUT /v1/signature': { name: text, text, logoUploadId: ids.file },
    'POST /v1/addresses': { localPart: 'office', domainId: ids.domain },
    'DELETE /v1/addresses/:id': { id: ids.address },
    'POST /v1/domains': { name: 'unused.example.com' },
    'GET /v1/domains/:id': { id: ids.domain },
    'POST /v1/domains/:id/check': { id: ids.domain },
    'DELETE /v1/domains/:id': { id: ids.domain },
  };
}

/** Sends `input` without validating it. An upload takes its fields in the query, as a GET does. */
export async function callRoute(api: ApiClient, route: ApiRoute, input?: RouteInput) {
  const [method, path] = route.split(' ');
  const layout = { path, method: route === 'PUT /v1/files/:id' ? 'GET' : method };
  const { url, body } = buildHttpRequest(layout as Route, input);
  const response = await api.fetchPath(url, { method, body: JSON.stringify(body) });
  return { status: response.status, text: await response.text() };
}
