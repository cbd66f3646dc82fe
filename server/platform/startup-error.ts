import { getErrorCode } from './error-code';

/** A failure that the operator must fix. Entry points print `message` as one line, with no stack. */
export class StartupError extends Error {}

interface ListenTarget {
  host: string;
  port: number;
  /** The environment variable that selects `port`. */
  settingName: string;
}

export function toListenError(
  error: unknown,
  { host, port, settingName }: ListenTarget,
): StartupError {
  const code = getErrorCode(error);
  const message =
    code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop the process that holds it, or set ${settingName} to another port.`
      : `Cannot listen on ${host}:${port} (${code ?? String(error)}). Check HOST and ${settingName}.`;
  return new StartupError(message, { cause: error });
}
