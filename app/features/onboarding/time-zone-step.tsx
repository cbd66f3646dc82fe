import { useState, type ReactNode } from 'react';
import { api, toApiError } from '../../data';
import { Button, FormScreen, useSnackbar } from '../../ui';
import { EntryHeading } from '../auth/entry-heading';
import { TimeZoneField } from '../settings/time-zone-field';
import { getDeviceTimeZone } from '../settings/time-zones';
import type { OnboardingDraft, StepProps } from './onboarding-draft';

const STEP_BY_ERROR_CODE: Partial<Record<string, OnboardingDraft['step']>> = {
  number_taken: 'number',
  address_taken: 'address',
};

export function TimeZoneStep({ draft, updateDraft }: StepProps): ReactNode {
  const showSnackbar = useSnackbar();
  const [getOnboarding] = api.useLazyGetOnboardingQuery();
  const [reserveNumber] = api.useReserveNumberMutation();
  const [createWorkspace] = api.useCreateWorkspaceMutation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const timeZone = draft.timeZone ?? getDeviceTimeZone();

  async function finishOnboarding(): Promise<void> {
    setIsSubmitting(true);
    try {
      // The reservation has expired if the user resumed onboarding after a break.
      const { reservation } = await getOnboarding({}).unwrap();
      if (reservation?.e164 !== draft.e164) await reserveNumber({ e164: draft.e164 }).unwrap();
      await createWorkspace({
        name: draft.name,
        localPart: draft.localPart ?? '',
        timeZone,
      }).unwrap();
    } catch (error) {
      const { code, message } = toApiError(error);
      showSnackbar({ message });
      updateDraft({ step: STEP_BY_ERROR_CODE[code] ?? 'timeZone' });
    }
    setIsSubmitting(false);
  }

  return (
    <FormScreen
      background="background"
      footer={<Button label="Open my inbox" isLoading={isSubmitting} onPress={finishOnboarding} />}
    >
      <EntryHeading
        title="Check your time zone"
        message="Your business hours and after-hours replies follow it."
      />
      <TimeZoneField value={timeZone} onChange={(name) => updateDraft({ timeZone: name })} />
    </FormScreen>
  );
}
