import { registerRootComponent } from 'expo';
import { createApp } from './create-app';
import { parseApiUrl } from './parse-api-url';

// An operator passes their calling and push providers here; see docs/providers.md.
registerRootComponent(
  createApp({ apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL), providers: {} }),
);
