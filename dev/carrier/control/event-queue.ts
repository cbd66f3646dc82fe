import { setTimeout as sleep } from 'node:timers/promises';
import type { CallEvent } from '@inbox/server/providers/call-control';
import { createDeferred } from '../create-deferred';

const FIRST_RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 5000;

/** Delivers `event` to one server. Resolves with whether that server handled it. */
export type Subscriber = (event: CallEvent) => Promise<boolean>;

/** Delivers each event to one subscriber at a time, in order per call, until one handles it. */
export interface EventQueue {
  /** Resolves once `event` has been handled. */
  publish: (event: CallEvent) => Promise<void>;
  addSubscriber: (subscriber: Subscriber) => void;
  removeSubscriber: (subscriber: Subscriber) => void;
  /** Resolves once every published event is handled, or at once if there is no subscriber. */
  drain: () => Promise<void>;
}

export function createEventQueue(): EventQueue {
  const subscribers = new Set<Subscriber>();
  const lastDeliveriesByCallId = new Map<string, Promise<void>>();
  let nextSubscription = createDeferred();

  /** Selects subscribers round-robin, and waits while there is none. */
  async function selectSubscriber(): Promise<Subscriber> {
    const [subscriber] = subscribers;
    if (!subscriber) return nextSubscription.promise.then(selectSubscriber);
    subscribers.delete(subscriber);
    subscribers.add(subscriber);
    return subscriber;
  }

  async function deliverUntilHandled(event: CallEvent): Promise<void> {
    for (let retryCount = 0; ; retryCount += 1) {
      const deliver = await selectSubscriber();
      if (await deliver(event)) return;
      await sleep(Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
    }
  }

  return {
    async publish(event) {
      const { callId } = event;
      const previousDelivery = lastDeliveriesByCallId.get(callId) ?? Promise.resolve();
      const delivery = previousDelivery.then(() => deliverUntilHandled(event));
      lastDeliveriesByCallId.set(callId, delivery);
      await delivery;
      if (lastDeliveriesByCallId.get(callId) === delivery) lastDeliveriesByCallId.delete(callId);
    },
    addSubscriber(subscriber) {
      subscribers.add(subscriber);
      nextSubscription.resolve();
      nextSubscription = createDeferred();
    },
    removeSubscriber: (subscriber) => subscribers.delete(subscriber),
    async drain() {
      if (subscribers.size > 0) await Promise.all(lastDeliveriesByCallId.values());
    },
  };
}
