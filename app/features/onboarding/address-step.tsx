import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, FormScreen, MAX_BAR_FONT_SCALE, spacing, Text, TextField } from '../../ui';
import { EntryHeading } from '../auth/entry-heading';
import type { StepProps } from './onboarding-draft';
import { suggestLocalPart } from './suggest-local-part';
import { useDomainSuffix } from './use-domain-suffix';
import { useLocalPartCheck } from './use-local-part-check';

export function AddressStep({ draft, updateDraft }: StepProps): ReactNode {
  const domainSuffix = useDomainSuffix();
  const localPart = draft.localPart ?? suggestLocalPart(draft.name);
  const { status, errorMessage, retry } = useLocalPartCheck(localPart);
  const isAvailable = status === 'available';

  function submitAddress(): void {
    if (isAvailable) updateDraft({ localPart, step: 'timeZone' });
  }

  return (
    <FormScreen
      background="background"
      footer={<Button label="Continue" isDisabled={!isAvailable} onPress={submitAddress} />}
    >
      <EntryHeading
        title="Choose your email address"
        message="Email to it lands beside your calls and texts. It can’t be changed later."
      />
      <TextField
        label="Address"
        hint={status === 'checking' ? 'Checking…' : 'Letters, numbers, dots and hyphens.'}
        error={errorMessage}
        value={localPart}
        onChangeText={(typed) =>
          updateDraft({ localPart: typed.toLowerCase().trim().replace(domainSuffix, '') })
        }
        trailing={
          <Text
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.suffix}
          >
            {domainSuffix}
          </Text>
        }
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={submitAddress}
      />
      {isAvailable && (
        <Banner tone="success" message={`${localPart}${domainSuffix} is available.`} />
      )}
      {retry && <Button label="Check again" variant="secondary" onPress={retry} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ suffix: { maxWidth: '45%', paddingEnd: spacing.md } });
