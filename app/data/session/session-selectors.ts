import type { Member } from '@inbox/core/models/business';
import type { AppState } from '../create-store';

export type SessionStatus = 'loading' | 'unreachable' | 'signedOut' | 'onboarding' | 'signedIn';

export function selectCurrentMember({ session, replica }: AppState): Member | undefined {
  const memberId = session.account?.membership?.memberId;
  return replica.business?.members.find((member) => member.id === memberId);
}

export function selectSessionStatus(state: AppState): SessionStatus {
  const { token, account, startup } = state.session;
  if (selectCurrentMember(state)) return 'signedIn';
  if (account?.membership === null) return 'onboarding';
  if (startup === 'failed') return 'unreachable';
  return token === null && startup === 'succeeded' ? 'signedOut' : 'loading';
}
