import { TYPING_LANE, typingEventSchema } from '@inbox/core/contract/triage';
import { useEffect, useRef, useState } from 'react';
import * as v from 'valibot';
import { useCurrentMember, useLane } from '../../data';
import { useHasTeam } from './team-hooks';

const REPORT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 2 * REPORT_INTERVAL_MS;

/** Returns a throttled function that tells teammates that the user is writing a reply. */
export function useReportTyping(conversationId: string | undefined): () => void {
  const lane = useLane(TYPING_LANE);
  const hasTeam = useHasTeam();
  const lastReportMsRef = useRef(0);
  return () => {
    if (!conversationId || !hasTeam) return;
    if (Date.now() - lastReportMsRef.current < REPORT_INTERVAL_MS) return;
    lastReportMsRef.current = Date.now();
    lane.send({ conversationId });
  };
}

/** Returns the IDs of the other members who reported typing within `TYPING_TIMEOUT_MS`. */
export function useTypingMemberIds(conversationId: string): string[] {
  const lane = useLane(TYPING_LANE);
  const currentMemberId = useCurrentMember().id;
  const [memberIds, setMemberIds] = useState<string[]>([]);

  useEffect(() => {
    const timersByMemberId = new Map<string, ReturnType<typeof setTimeout>>();

    function removeMember(memberId: string): void {
      timersByMemberId.delete(memberId);
      setMemberIds([...timersByMemberId.keys()]);
    }

    const unsubscribe = lane.onMessage((event) => {
      if (!v.is(typingEventSchema, event) || event.conversationId !== conversationId) return;
      if (event.memberId === currentMemberId) return;
      clearTimeout(timersByMemberId.get(event.memberId));
      const timer = setTimeout(() => removeMember(event.memberId), TYPING_TIMEOUT_MS);
      timersByMemberId.set(event.memberId, timer);
      setMemberIds([...timersByMemberId.keys()]);
    });
    return () => {
      unsubscribe();
      for (const timer of timersByMemberId.values()) clearTimeout(timer);
    };
  }, [lane, conversationId, currentMemberId]);

  return memberIds;
}
