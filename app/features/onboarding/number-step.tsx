import { areaCodeSchema } from '@inbox/core/contract/numbers';
import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { api } from '../../data';
import {
  Button,
  ErrorState,
  FormScreen,
  getErrorMessage,
  ListRow,
  ListSection,
  LoadingState,
  SegmentedControl,
  TextField,
  useSnackbar,
} from '../../ui';
import { EntryHeading } from '../auth/entry-heading';
import { AreaCodeSuggestions } from './area-code-suggestions';
import type { StepProps } from './onboarding-draft';

const NUMBER_TYPE_OPTIONS = [
  { value: 'local', label: 'Local' },
  { value: 'toll_free', label: 'Toll-free' },
] as const;

const AREA_CODE_LENGTH = 3;

export function NumberStep({ draft, updateDraft }: StepProps): ReactNode {
  const showSnackbar = useSnackbar();
  const [reserveNumber, { isLoading: isReserving }] = api.useReserveNumberMutation();
  const isLocal = draft.numberType === 'local';
  const areaCode = v.safeParse(areaCodeSchema, draft.areaCode);
  const canSearch = !isLocal || areaCode.success;
  const {
    currentData: result,
    error,
    refetch,
  } = api.useListAvailableNumbersQuery(
    { type: draft.numberType, areaCode: isLocal && areaCode.success ? areaCode.output : undefined },
    { skip: !canSearch, refetchOnMountOrArgChange: true },
  );
  const numbers = result?.numbers.map(({ e164 }) => e164) ?? [];
  const hasResponse = result !== undefined || error !== undefined;
  const hasNumbers = numbers.length > 0;

  // The number pad has no key that closes it, and would cover the response.
  useEffect(() => {
    if (hasResponse) Keyboard.dismiss();
  }, [hasResponse]);

  async function reserveSelectedNumber(): Promise<void> {
    try {
      await reserveNumber({ e164: draft.e164 }).unwrap();
      updateDraft({ step: 'address' });
    } catch (reserveError) {
      showSnackbar({ message: getErrorMessage(reserveError) });
      void refetch();
    }
  }

  return (
    <FormScreen
      background="background"
      footer={
        <Button
          label="Continue"
          isDisabled={!numbers.includes(draft.e164)}
          isLoading={isReserving}
          onPress={reserveSelectedNumber}
        />
      }
    >
      <EntryHeading
        title="Pick your number"
        message="Customers call and text it. Your personal number stays private."
      />
      <SegmentedControl
        label="Number type"
        options={NUMBER_TYPE_OPTIONS}
        value={draft.numberType}
        onChange={(numberType) => updateDraft({ numberType })}
      />
      {isLocal && (
        <TextField
          label="Area code"
          hint="The three digits your customers know, like 415."
          error={
            draft.areaCode.length >= AREA_CODE_LENGTH ? areaCode.issues?.[0].message : undefined
          }
          value={draft.areaCode}
          onChangeText={(typed) => updateDraft({ areaCode: typed })}
          inputMode="numeric"
          autoFocus={draft.areaCode === ''}
        />
      )}
      {hasNumbers && (
        <ListSection isOutlined>
          {numbers.map((e164) => (
            <ListRow
              key={e164}
              title={formatPhoneNumber(e164)}
              isSelected={e164 === draft.e164}
              onPress={() => updateDraft({ e164 })}
            />
          ))}
        </ListSection>
      )}
      {result && !hasNumbers && (
        <AreaCodeSuggestions
          areaCodes={result.suggestedAreaCodes}
          onSelect={(suggestion) => updateDraft({ areaCode: suggestion })}
        />
      )}
      {canSearch &&
        !result &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState label="Finding numbers" />
        ))}
    </FormScreen>
  );
}
