export interface Device {
  /** The ID of the device's session. */
  deviceId: string;
  memberId: string;
  workspaceId: string;
}

/** One authenticated socket on this process. The same object is passed to every listener. */
export interface LaneConnection {
  device: Device;
  send: (payload: unknown) => void;
}

export interface LaneListeners {
  onConnect?: (connection: LaneConnection) => Promise<void> | void;
  /** `payload` is untrusted client input. */
  onMessage?: (connection: LaneConnection, payload: unknown) => Promise<void> | void;
  /** Not called for sockets that close because this process is stopping. */
  onDisconnect?: (connection: LaneConnection) => Promise<void> | void;
}

/**
 * A named channel on the app's authenticated socket. Delivery is best effort. `sendToDevice` and
 * `sendToWorkspace` reach sockets on every server process and take at most 7 KB of JSON.
 */
export interface Lane {
  sendToDevice: (deviceId: string, payload: unknown) => void;
  sendToWorkspace: (workspaceId: string, payload: unknown) => void;
  addListeners: (listeners: LaneListeners) => void;
}
