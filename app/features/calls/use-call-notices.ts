import type { CallUpdate } from '@inbox/core/contract/calls';
import type { Member } from '@inbox/core/models/business';
import { useEffect } from 'react';
import { useBusiness, useCurrentMember } from '../../data';
import { useSnackbar } from '../../ui';
import type { CallController } from './create-call-controller';

function describeOutcome(
  update: CallUpdate,
  members: Member[],
  currentMemberId: string,
): string | null {
  const member = members.find(({ id }) => id === update.handledByMemberId);
  const messages = {
    answered_elsewhere:
      update.handledByMemberId === currentMemberId
        ? 'Answered on your other device'
        : `Answered by ${member?.displayName ?? 'a teammate'}`,
    busy: 'The line is busy. Try again in a few minutes.',
    no_answer: 'There was no answer.',
    failed: 'The call couldn’t be connected.',
  };
  return update.outcome && messages[update.outcome];
}

/** Tells the user why the server ended their call or ring. */
export function useCallNotices(controller: CallController | undefined): void {
  const { members } = useBusiness();
  const currentMemberId = useCurrentMember().id;
  const showSnackbar = useSnackbar();
  useEffect(
    () =>
      controller?.onRemoteEnd((update) => {
        const message = describeOutcome(update, members, currentMemberId);
        if (message) showSnackbar({ message });
      }),
    [controller, members, currentMemberId, showSnackbar],
  );
}
