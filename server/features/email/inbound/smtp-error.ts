/** An expected refusal. smtp-server sends `responseCode` and `message` to the client. */
export class SmtpError extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}
