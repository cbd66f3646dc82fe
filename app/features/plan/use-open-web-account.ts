import { WEB_ACCOUNT_PATH } from '@inbox/core/contract/billing';
import { openBrowserAsync } from 'expo-web-browser';
import { useApiUrl } from '../../data';
import { useSnackbar } from '../../ui';

export function useOpenWebAccount(): () => Promise<void> {
  const webAccountUrl = useApiUrl() + WEB_ACCOUNT_PATH;
  const showSnackbar = useSnackbar();
  return async () => {
    try {
      await openBrowserAsync(webAccountUrl);
    } catch {
      showSnackbar({ message: `The browser didn’t open. Go to ${webAccountUrl} instead.` });
    }
  };
}
