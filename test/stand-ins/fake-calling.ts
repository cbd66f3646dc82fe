import type { Calling, SystemCallAction, SystemCallScreen } from '../../app/providers/calling';
import { createEmitter } from '../../app/providers/create-emitter';

const createReport = () => jest.fn(async () => undefined);

export function createFakeSystemCallScreen() {
  const actions = createEmitter<[SystemCallAction]>();
  const dialRequests = createEmitter<[string]>();
  const screen = {
    reportIncoming: createReport(),
    reportOutgoing: createReport(),
    reportAnswered: createReport(),
    reportConnected: createReport(),
    reportMuted: createReport(),
    reportEnded: createReport(),
    requestResume: createReport(),
    onAction: actions.subscribe,
    onDialRequest: dialRequests.subscribe,
  } satisfies SystemCallScreen;
  return { ...screen, emitAction: actions.emit, emitDialRequest: dialRequests.emit };
}

/** Records how the app uses the calling provider, and carries no audio. */
export function createFakeCalling(systemCallScreen?: SystemCallScreen) {
  const audio = {
    setMuted: jest.fn(),
    setSpeakerOn: jest.fn(),
    sendDigits: jest.fn(),
    leave: jest.fn(),
  };
  const join: Calling['join'] = async () => audio;
  return { audio, join: jest.fn(join), systemCallScreen };
}
