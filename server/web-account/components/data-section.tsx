import type { ReactNode } from 'react';
import { PATHS } from '../paths';

export function DataSection(): ReactNode {
  return (
    <section className="stack">
      <h2>Your data</h2>
      <div className="card">
        <div className="row with-action">
          <div>
            <h3>Export everything</h3>
            <p className="secondary small">
              One zip file with your contacts, history, emails, voicemails and attachments.
            </p>
          </div>
          <a className="button accent" href={PATHS.export}>
            Download export
          </a>
        </div>
        <div className="row with-action">
          <div>
            <h3>Close your account</h3>
            <p className="secondary small">Releases your number and erases everything, for good.</p>
          </div>
          <a className="button danger" href={PATHS.delete}>
            Delete account
          </a>
        </div>
      </div>
    </section>
  );
}
