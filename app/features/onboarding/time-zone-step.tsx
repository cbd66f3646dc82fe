import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { useState, type ReactNode } from 'react';
import { api, toApiError } from '../../data';
import { Button, FormScreen, ListRow, ListSection, useSnackbar } from '../../ui';
import { EntryHeading } from '../auth/entry-heading';
import { TimeZoneRow } from '../settings/time-zone-row';
import { getDeviceTimeZone } from '../settings/time-zones';
import type { OnboardingDraft, StepProps } from './onboarding-draft';
import { useDomainSuffix } from './use-domain-suffix';

const STEP_BY_ERROR_CODE: Partial<Record<string, OnboardingDraft['step']>> = {
  number_taken: 'number',
  address_taken: 'address',
};

/** Also repeats the earlier answers, because the number and the address are permanent. */
export function TimeZoneStep({ draft, updateDraft }: StepProps): ReactNode {
  const showSnackbar = useSnackbar();
  const [getOnboarding] = api.useLazyGetOnboardingQuery();
  const [reserveNumber] = api.useReserveNumberMutation();
  const [createWorkspace] = api.useCreateWorkspaceMutation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const domainSuffix = useDomainSuffix();
  const localPart = draft.localPart ?? '';
  const timeZone = draft.timeZone ?? getDeviceTimeZone();

  async function finishOnboarding(): Promise<void> {
    setIsSubmitting(true);
    try {
      // The reservation has expired if the user resumed onboarding after a break.
      const { reservation } = await getOnboarding({}).unwrap();
      if (reservation?.e164 !== draft.e164) await reserveNumber({ e164: draft.e164 }).unwrap();
      await createWorkspace({ name: draft.name, localPart, timeZone }).unwrap();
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
        title="Does this look right?"
        message="Your free trial starts when you open your inbox. No card is needed."
      />
      <ListSection isOutlined>
        <ListRow
          icon="storefront-outline"
          title={draft.name}
          onPress={() => updateDraft({ step: 'name' })}
        />
        <ListRow
          icon="call-outline"
          title={formatPhoneNumber(draft.e164)}
          onPress={() => updateDraft({ step: 'number' })}
        />
        <ListRow
          icon="mail-outline"
          title={localPart + domainSuffix}
          onPress={() => updateDraft({ step: 'address' })}
        />
      </ListSection>
      <ListSection isOutlined title="Time zone" footer="Your business hours follow it.">
        <TimeZoneRow value={timeZone} onChange={(name) => updateDraft({ timeZone: name })} />
      </ListSection>
    </FormScreen>
  );
}
