const REPLY_PREFIXES = /^(?:(?:re|aw|sv|antw|odp|回复)(?:\[\d+\])? ?[:：]\s*)+/i;
const FORWARD_PREFIX = /^\[?(fwd?|wg|tr|rv|enc|doorst|转发|転送) ?[:：]/i;

function removeReplyPrefixes(subject: string | null): string {
  return (subject ?? '').replace(REPLY_PREFIXES, '');
}

export function hasReplyPrefix(subject: string): boolean {
  return REPLY_PREFIXES.test(subject);
}

export function hasForwardPrefix(subject: string): boolean {
  return FORWARD_PREFIX.test(subject);
}

/** Returns the subject with exactly one "Re:". */
export function toReplySubject(subject: string | null): string {
  return `Re: ${removeReplyPrefixes(subject) || 'your email'}`;
}

export function isSameTopic(subject: string | null, otherSubject: string | null): boolean {
  const getTopic = (text: string | null): string =>
    removeReplyPrefixes(text).replace(/\s+/g, ' ').toLowerCase();
  return getTopic(subject) === getTopic(otherSubject);
}
