import type { ApiErrorBody } from '@inbox/core/contract/route';
import type { ReactNode } from 'react';

interface FormProps {
  action: string;
  csrfToken: string;
  /** Shown above the fields, unless it belongs to one of them. */
  error?: ApiErrorBody;
  children: ReactNode;
}

export function Form({ action, csrfToken, error, children }: FormProps): ReactNode {
  return (
    // The server validates, with the same rules and words as the app.
    <form method="post" action={action} noValidate>
      <input type="hidden" name="_csrf" value={csrfToken} />
      {error && !error.field && (
        <p className="notice danger" role="alert">
          {error.message}
        </p>
      )}
      {children}
    </form>
  );
}
