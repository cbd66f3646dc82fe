import { callUpdateSchema, type CallUpdate } from '@inbox/core/contract/calls';
import * as v from 'valibot';
import type { SystemCallEndReason } from '../../providers/calling';
import { combineUnsubscribes } from '../../providers/combine-unsubscribes';
import type { Unsubscribe } from '../../providers/lane';
import { acknowledgeCall } from './acknowledge-call';
import { requestCallEnd } from './call-actions';
import type { CallRuntime } from './call-runtime';
import { openCallSession } from './call-session';
import type { CurrentCall } from './current-call';

const ACKNOWLEDGE_INTERVAL_MS = 2000;

/**
 * A ring stops after this many acknowledgements without a reply, because its end could not be
 * reported either. It is a count and not a duration: timers pause while the app is in the background.
 */
const MAX_UNANSWERED_COUNT = 5;

function getEndReason(call: CurrentCall, { outcome }: CallUpdate): SystemCallEndReason {
  if (outcome === 'answered_elsewhere' || outcome === 'failed') return outcome;
  return call.status === 'active' ? 'remote_ended' : 'unanswered';
}

/** Applies the server's call updates to the current call, until the returned function is called. */
export function startCallSignalling(runtime: CallRuntime): Unsubscribe {
  const { services, store, finishedCallIds } = runtime;
  const { lane } = services;
  /** Calls that rang during the current call. They are acknowledged only after it has ended. */
  const waitingCallIds = new Set<string>();
  let unansweredCount = 0;

  function handleRing({ callId, party }: CallUpdate): void {
    if (store.getCall()) {
      waitingCallIds.add(callId);
      return;
    }
    unansweredCount = 0;
    acknowledgeCall(lane, callId);
    runtime.session = openCallSession(services, store, { callId, party, status: 'ringing' });
    void runtime.session.ring();
  }

  function updateCurrentCall(call: CurrentCall, update: CallUpdate): void {
    unansweredCount = 0;
    // Another instance of the app with the same sign-in can also answer.
    const isAnsweredElsewhere = call.status === 'ringing' && update.status !== 'ringing';
    if (update.status === 'ended' || isAnsweredElsewhere) {
      finishedCallIds.add(call.callId);
      runtime.session?.close(getEndReason(call, update));
      runtime.remoteEnds.emit(update);
    } else if (update.status === 'active' && call.status !== 'active') {
      runtime.session?.markConnected();
    }
  }

  function handleUpdate(update: unknown): void {
    if (!v.is(callUpdateSchema, update) || finishedCallIds.has(update.callId)) return;
    const call = store.getCall();
    if (call?.callId === update.callId) updateCurrentCall(call, update);
    else if (update.status === 'ringing') handleRing(update);
    else if (update.status === 'ended') finishedCallIds.add(update.callId);
    // The server thinks that this device is on the call, but the app has restarted since.
    else requestCallEnd(runtime, update.callId);
  }

  function refreshCurrentCall(): void {
    const call = store.getCall();
    if (!call) return;
    unansweredCount += 1;
    const isStale = unansweredCount > MAX_UNANSWERED_COUNT;
    if (call.status === 'ringing' && isStale) runtime.session?.close('unanswered');
    acknowledgeCall(lane, call.callId);
  }

  function acknowledgeWaitingCalls(): void {
    if (store.getCall()) return;
    waitingCallIds.forEach((callId) => acknowledgeCall(lane, callId));
    waitingCallIds.clear();
  }

  const timer = setInterval(refreshCurrentCall, ACKNOWLEDGE_INTERVAL_MS);
  return combineUnsubscribes([
    () => clearInterval(timer),
    lane.onMessage(handleUpdate),
    lane.onConnect(refreshCurrentCall),
    store.subscribe(acknowledgeWaitingCalls),
  ]);
}
