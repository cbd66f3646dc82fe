import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';

/** Sends SMTP commands exactly as given. Rejects with the greeting unless that is a 220. */
export async function connectSmtpClient(port: number) {
  const socket = connect(port, LOOPBACK_HOST);
  const lines = createInterface({ input: socket })[Symbol.asyncIterator]();

  async function readReply(): Promise<string> {
    const { value = '' } = await lines.next();
    return value[3] === '-' ? `${value}\n${await readReply()}` : value;
  }

  /** Returns the reply to the last command. */
  async function sendCommands(...commands: string[]) {
    let reply = '';
    for (const command of commands) {
      socket.write(`${command}\r\n`);
      reply = await readReply();
    }
    return reply;
  }

  const greeting = await readReply();
  if (!greeting.startsWith('220')) throw new Error(greeting);
  return { socket, sendCommands, extensions: await sendCommands('EHLO client.example.org') };
}

export type SmtpClient = Awaited<ReturnType<typeof connectSmtpClient>>;
