import { LIMITS } from '@inbox/core/limits';
import { toReplySubject } from '@inbox/core/rules/email-subjects';
import { toSingleLine } from '@inbox/core/rules/storable-text';
import { useItem, type Draft } from '../../../data';
import type { Customer } from '../addressing';

/** Returns the subject of a reply to the draft's `replyToItemId`, or "" if there is none. */
export function useReplySubject({ replyToItemId }: Draft): string {
  const email = useItem(replyToItemId);
  return email ? toSingleLine(toReplySubject(email.subject), LIMITS.emailSubjectLength) : '';
}

/**
 * An empty subject becomes `replySubject`. A typed one leaves the threading to the server, which
 * matches it by topic, unless only `replyToItemId` ties the recipient to this conversation.
 */
export function resolveSubject(draft: Draft, replySubject: string, customer: Customer): Draft {
  if (draft.subject.trim() === '') return { ...draft, subject: replySubject };
  const isContactAddress = customer.emails.some((address) => address === draft.to);
  return isContactAddress ? { ...draft, replyToItemId: undefined } : draft;
}
