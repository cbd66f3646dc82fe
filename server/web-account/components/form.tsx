import type { ApiErrorBody } from '@inbox/core/contract/route';
import type { InputHTMLAttributes, ReactNode } from 'react';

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

interface FieldProps extends InputHTMLAttributes<HTMLInputElement> {
  label: string;
  name: string;
  /** The form's error. It is shown here if its `field` equals `name`. */
  error?: ApiErrorBody;
}

export function Field({ label, error, ...inputProps }: FieldProps): ReactNode {
  const isInvalid = error?.field === inputProps.name;
  const errorId = isInvalid ? `${inputProps.name}-error` : undefined;
  return (
    <div className="field">
      <label>
        {label}
        <input
          {...inputProps}
          required
          autoFocus={isInvalid}
          aria-invalid={isInvalid}
          aria-describedby={errorId}
        />
      </label>
      {isInvalid && (
        <p id={errorId} className="error" role="alert">
          {error.message}
        </p>
      )}
    </div>
  );
}
