import type { ComponentType, ReactNode } from 'react';
import { Screen } from '../../ui';
import { AddressStep } from './address-step';
import { NameStep } from './name-step';
import { NumberStep } from './number-step';
import { useOnboardingDraft, type OnboardingDraft, type StepProps } from './onboarding-draft';
import { OnboardingHeader } from './onboarding-header';
import { TimeZoneStep } from './time-zone-step';

const STEP_COMPONENTS: Record<OnboardingDraft['step'], ComponentType<StepProps>> = {
  name: NameStep,
  number: NumberStep,
  address: AddressStep,
  timeZone: TimeZoneStep,
};

export function OnboardingScreen(): ReactNode {
  const stepProps = useOnboardingDraft();
  const Step = STEP_COMPONENTS[stepProps.draft.step];
  return (
    <Screen edges={['top']} isCentered>
      <OnboardingHeader {...stepProps} />
      <Step {...stepProps} />
    </Screen>
  );
}
