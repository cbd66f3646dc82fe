import type { ApiErrorBody } from '@inbox/core/contract/route';
import type { InputHTMLAttributes, ReactNode } from 'react';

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
