import { getErrorMessage, useSnackbar } from '../../ui';

type AwaitMutation = (mutation: Promise<{ error?: unknown }>) => Promise<boolean>;

/** The function shows a failed mutation's message in a snackbar, and resolves to true on success. */
export function useAwaitMutation(): AwaitMutation {
  const showSnackbar = useSnackbar();
  return async (mutation) => {
    const { error } = await mutation;
    if (error) showSnackbar({ message: getErrorMessage(error) });
    return !error;
  };
}
