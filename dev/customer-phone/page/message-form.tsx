import { useState, type ReactElement, type ReactNode } from 'react';
import type { EncodedFile } from '../page-models';
import { encodeFile } from './requests';

interface MessageFormProps {
  submitLabel: string;
  children: ReactNode;
  onSend: (fields: FormData, files: EncodedFile[]) => Promise<void>;
}

/** Clears its fields after a successful send, and keeps them after a failed one. */
export function MessageForm({ submitLabel, children, onSend }: MessageFormProps): ReactElement {
  const [files, setFiles] = useState<File[]>([]);
  const [errorMessage, setErrorMessage] = useState('');

  async function submitForm(form: HTMLFormElement): Promise<void> {
    try {
      await onSend(new FormData(form), await Promise.all(files.map(encodeFile)));
      form.reset();
      setFiles([]);
      setErrorMessage('');
    } catch (error) {
      setErrorMessage((error as Error).message);
    }
  }

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        void submitForm(event.currentTarget);
      }}
    >
      {children}
      {errorMessage && (
        <p className="error" role="alert">
          {errorMessage}
        </p>
      )}
      <div className="form-actions">
        <label className="file-picker">
          {files.map((file) => file.name).join(', ') || 'Attach files'}
          <input
            type="file"
            multiple
            onChange={(event) => setFiles(Array.from(event.target.files ?? []))}
          />
        </label>
        <button>{submitLabel}</button>
      </div>
    </form>
  );
}
