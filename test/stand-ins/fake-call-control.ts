import type { CallControl, CallEvent } from '@inbox/server/providers/call-control';

export interface CallCommand {
  name: Exclude<keyof CallControl, 'onCallEvent'>;
  callId: string;
  greeting?: string;
}

/** Records the server's commands and carries no audio. Tests emit the provider's events. */
export function createFakeCallControl() {
  const commands: CallCommand[] = [];
  const failingCommandNames = new Set<CallCommand['name']>();
  let handleEvent: (event: CallEvent) => Promise<void>;

  async function runCommand(command: CallCommand) {
    if (failingCommandNames.delete(command.name)) throw new Error(`${command.name} failed`);
    commands.push(command);
  }

  async function issueTicket(command: CallCommand) {
    await runCommand(command);
    return { ticket: `ticket-${command.callId}` };
  }

  const callControl: CallControl = {
    onCallEvent(handler) {
      handleEvent = handler;
    },
    placeCall: (call) => issueTicket({ name: 'placeCall', ...call }),
    admit: (call) => issueTicket({ name: 'admit', ...call }),
    sendToVoicemail: (call) => runCommand({ name: 'sendToVoicemail', ...call }),
    hangUp: (call) => runCommand({ name: 'hangUp', ...call }),
  };

  return {
    ...callControl,
    emitEvent: (event: CallEvent) => handleEvent(event),
    listCommands: (callId: string) => commands.filter((command) => command.callId === callId),
    failNextCommand: (name: CallCommand['name']) => failingCommandNames.add(name),
  };
}
