import { numberTypeSchema } from '@inbox/core/contract/numbers';
import * as v from 'valibot';
import { useStoredValue } from '../../data';

export const ONBOARDING_STEPS = ['name', 'number', 'address', 'timeZone'] as const;

const draftSchema = v.object({
  step: v.picklist(ONBOARDING_STEPS),
  name: v.string(),
  numberType: numberTypeSchema,
  areaCode: v.string(),
  e164: v.string(),
  /** Null until the user edits or accepts the suggestion. */
  localPart: v.nullable(v.string()),
  /** Null while the device's time zone applies. */
  timeZone: v.nullable(v.string()),
});

export type OnboardingDraft = v.InferOutput<typeof draftSchema>;

const EMPTY_DRAFT: OnboardingDraft = {
  step: 'name',
  name: '',
  numberType: 'local',
  areaCode: '',
  e164: '',
  localPart: null,
  timeZone: null,
};

export interface StepProps {
  draft: OnboardingDraft;
  updateDraft: (changes: Partial<OnboardingDraft>) => void;
}

/** The draft is stored on the device, so that onboarding resumes where it stopped. */
export function useOnboardingDraft(): StepProps {
  const [draft, setDraft] = useStoredValue('onboarding', draftSchema, EMPTY_DRAFT);
  return { draft, updateDraft: (changes) => setDraft({ ...draft, ...changes }) };
}
