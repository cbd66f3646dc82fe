import fc from 'fast-check';

export const BUSINESS_COUNT = 4;
const CUSTOMER_COUNT = 50;

const PROVIDER_FAULTS = [
  'timeout_before_accepting',
  'timeout_after_accepting',
  'temporary_refusal',
  'permanent_refusal',
  'duplicate_answer',
] as const;

export type ProviderFault = (typeof PROVIDER_FAULTS)[number];

export interface PlanOptions {
  seed: number;
  messageCount: number;
  /** As many rounds cut a server's database connections. */
  killCount: number;
}

const providerFaultsArbitrary = fc.oneof(
  { weight: 90, arbitrary: fc.constant<ProviderFault[]>([]) },
  {
    weight: 9,
    arbitrary: fc.array(fc.constantFrom(...PROVIDER_FAULTS), { minLength: 1, maxLength: 2 }),
  },
  { weight: 1, arbitrary: fc.constant(Array<ProviderFault>(10).fill('temporary_refusal')) },
);

const messageArbitrary = fc.record({
  id: fc.uuid({ version: 4 }),
  kind: fc.constantFrom('sms', 'email'),
  direction: fc.constantFrom('in', 'out'),
  businessIndex: fc.nat(BUSINESS_COUNT - 1),
  customerIndex: fc.nat(CUSTOMER_COUNT - 1),
  /** The sender submits it twice at once, and again after the acknowledgement. */
  isRepeated: fc.nat(9).map((value) => value === 0),
  /** For an outbound message, the provider's behaviour on each successive attempt. */
  providerFaults: providerFaultsArbitrary,
});

/** The seed fixes the messages and the faults, but not how the processes interleave. */
export function createPlan({ seed, messageCount, killCount }: PlanOptions) {
  const generateValues = <Value>(arbitrary: fc.Arbitrary<Value>, numRuns: number) =>
    fc.sample(arbitrary, { seed, numRuns, unbiased: true });
  const roundCount = 2 * killCount;
  const roundSize = Math.ceil(messageCount / roundCount);
  const messages = generateValues(messageArbitrary, messageCount).map((message, index) => ({
    ...message,
    body: `message-${index}`,
  }));
  const roundArbitrary = fc.record({
    instanceIndex: fc.nat(1),
    /** The fault starts with the message at this index of the round. */
    faultIndex: fc.integer({ min: Math.floor(roundSize / 3), max: Math.floor(roundSize * 0.75) }),
  });
  const rounds = generateValues(roundArbitrary, roundCount).map((round, index) => ({
    ...round,
    fault: index % 2 === 0 ? ('kill' as const) : ('cut' as const),
    messages: messages.slice(index * roundSize, (index + 1) * roundSize),
  }));
  return { messages, rounds };
}

export type Plan = ReturnType<typeof createPlan>;
export type Round = Plan['rounds'][number];
export type Message = Plan['messages'][number];
