import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { getErrorCode } from '../../../platform/error-code';
import { StartupError } from '../../../platform/startup-error';
import type { Settings } from '../../../settings';

/** Returns null if STARTTLS is not configured. Throws a StartupError for unusable files. */
export function loadTlsCertificate({
  smtpTlsCertFile,
  smtpTlsKeyFile,
}: Settings): { cert: Buffer; key: Buffer } | null {
  if (!smtpTlsCertFile && !smtpTlsKeyFile) return null;
  if (!smtpTlsCertFile || !smtpTlsKeyFile) {
    throw new StartupError('Set both SMTP_TLS_CERT_FILE and SMTP_TLS_KEY_FILE, or neither.');
  }
  try {
    const certificate = { cert: readFileSync(smtpTlsCertFile), key: readFileSync(smtpTlsKeyFile) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new StartupError(
      `Cannot load ${smtpTlsCertFile} and ${smtpTlsKeyFile} (${getErrorCode(error) ?? String(error)}). Point SMTP_TLS_CERT_FILE and SMTP_TLS_KEY_FILE at a readable PEM certificate and its key.`,
      { cause: error },
    );
  }
}
