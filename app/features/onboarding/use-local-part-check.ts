import { localPartSchema } from '@inbox/core/fields/addresses';
import { skipToken } from '@reduxjs/toolkit/query';
import * as v from 'valibot';
import { api } from '../../data';
import { getErrorMessage } from '../../ui';

interface LocalPartCheck {
  status: 'empty' | 'checking' | 'available' | 'rejected' | 'failed';
  errorMessage?: string;
  /** Set when `status` is "failed". */
  retry?: () => unknown;
}

/** Validates `typed`, and asks the server whether a valid local part is available. */
export function useLocalPartCheck(typed: string): LocalPartCheck {
  const localPart = v.safeParse(localPartSchema, typed);
  // Unlike `data`, `currentData` never holds the answer for an earlier keystroke.
  const { currentData, error, refetch } = api.useCheckLocalPartQuery(
    localPart.success ? { localPart: localPart.output } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  if (typed === '') return { status: 'empty' };
  if (!localPart.success) return { status: 'rejected', errorMessage: localPart.issues[0].message };
  if (error) return { status: 'failed', errorMessage: getErrorMessage(error), retry: refetch };
  if (!currentData) return { status: 'checking' };
  if (currentData.isAvailable) return { status: 'available' };
  return { status: 'rejected', errorMessage: currentData.message ?? undefined };
}
