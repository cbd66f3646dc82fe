import { MINUTE_MS, type Clock } from '../time';
import { isNoRecordError } from './resolver';

// Node's resolver does not report the TTL of most record types. Few records have a shorter one.
const CACHE_DURATION_MS = MINUTE_MS;
const MAX_ANSWER_COUNT = 1000;

export type Resolve<Answer> = (host: string, recordType: string) => Promise<Answer>;

/** Reuses each answer for up to a minute, "no such record" included. A failure is not reused. */
export function cacheAnswers<Answer>(resolve: Resolve<Answer>, clock: Clock): Resolve<Answer> {
  const answers = new Map<string, Promise<Answer>>();
  let expiresAtMs = 0;

  return (host, recordType) => {
    const nowMs = clock.now().getTime();
    if (nowMs >= expiresAtMs || answers.size >= MAX_ANSWER_COUNT) {
      answers.clear();
      expiresAtMs = nowMs + CACHE_DURATION_MS;
    }
    const key = `${recordType} ${host}`;
    const answer =
      answers.get(key) ??
      resolve(host, recordType).catch((error: unknown) => {
        if (!isNoRecordError(error)) answers.delete(key);
        throw error;
      });
    answers.set(key, answer);
    return answer;
  };
}
