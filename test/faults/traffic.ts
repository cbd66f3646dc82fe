import { setTimeout as sleep } from 'node:timers/promises';
import type { OnboardedBusiness } from '@inbox/dev/client/onboard-business';
import { receiveEmail } from '../support/test-mail';
import { waitUntil } from '../support/wait-until';
import type { Cluster } from './cluster';
import { measureJobRecovery, type JobRecovery } from './job-recovery';
import type { Message, Round } from './plan';

const SENDER_COUNT = 8;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 60_000;
// The later cuts of a round interrupt the recovery from the earlier ones.
const CUTS_PER_ROUND = 5;
const CUT_INTERVAL_MS = 150;

function submitMessage(cluster: Cluster, business: OnboardedBusiness, message: Message) {
  const { id, kind, direction, body, customerIndex } = message;
  const phone = `+14155550${110 + customerIndex}`;
  const email = `customer-${customerIndex}@example.org`;
  if (direction === 'out') {
    return kind === 'sms'
      ? business.api.sendText({ id, to: phone, body })
      : business.api.sendEmail({ id, to: email, subject: 'Your visit', body });
  }
  return kind === 'sms'
    ? cluster.smsNetwork.postInboundText({ id, from: phone, to: business.number, body })
    : receiveEmail(cluster, {
        from: email,
        to: business.address,
        messageId: `<${id}@example.org>`,
        date: new Date(0),
        text: body,
      });
}

/** Resolves once every message is acknowledged, with the job recovery after each round's fault. */
export async function runTraffic(
  cluster: Cluster,
  businesses: OnboardedBusiness[],
  rounds: Round[],
) {
  const recoveries: Promise<JobRecovery>[] = [];

  /** Retries until the server acknowledges, as a carrier, a mail server and the app's outbox do. */
  async function deliverMessage(message: Message) {
    const submitUntilAcknowledged = () =>
      waitUntil<unknown>(
        () => submitMessage(cluster, businesses[message.businessIndex]!, message),
        ACKNOWLEDGEMENT_TIMEOUT_MS,
      );
    if (message.isRepeated) {
      await Promise.all([submitUntilAcknowledged(), submitUntilAcknowledged()]);
    }
    await submitUntilAcknowledged();
  }

  async function injectFault({ fault, instanceIndex }: Round) {
    const instance = cluster.instances[instanceIndex]!;
    if (fault === 'kill') {
      await instance.kill();
      recoveries.push(measureJobRecovery(cluster.database));
      await instance.start();
      return;
    }
    for (let cutCount = 0; cutCount < CUTS_PER_ROUND; cutCount += 1) {
      await sleep(CUT_INTERVAL_MS);
      await cluster.cutConnections(instance);
    }
    recoveries.push(measureJobRecovery(cluster.database));
  }

  for (const round of rounds) {
    // The senders share one iterator, so each message is taken once.
    const pendingEntries = round.messages.entries();
    const runSender = async () => {
      for (const [index, message] of pendingEntries) {
        if (index === round.faultIndex) await injectFault(round);
        await deliverMessage(message);
      }
    };
    await Promise.all(Array.from({ length: SENDER_COUNT }, runSender));
  }
  return Promise.all(recoveries);
}
