import { createApp } from '@inbox/app/create-app';
import { parseApiUrl } from '@inbox/app/parse-api-url';
import { registerRootComponent } from 'expo';
import { createLocalCalling } from './calling/create-local-calling';
import { createLocalPush } from './push/create-local-push';

registerRootComponent(
  createApp({
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    providers: { calling: createLocalCalling, push: createLocalPush },
  }),
);
