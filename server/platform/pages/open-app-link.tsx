import { APP_URL_SCHEME } from '@inbox/core/app-links';
import type { ReactNode } from 'react';

export function OpenAppLink({ path = '' }: { path?: string }): ReactNode {
  return (
    <a className="button" href={`${APP_URL_SCHEME}://${path}`}>
      Open the app
    </a>
  );
}
