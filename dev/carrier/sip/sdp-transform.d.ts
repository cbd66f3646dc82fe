// The package ships no types. These cover the part that the carrier uses.
declare module 'sdp-transform' {
  export type Direction = 'sendrecv' | 'sendonly' | 'recvonly' | 'inactive';

  export interface SharedAttributes {
    connection?: { version: number; ip: string };
    direction?: Direction;
  }

  export interface MediaDescription extends SharedAttributes {
    type: string;
    port: number;
    protocol: string;
    payloads?: string | number;
    mid?: string | number;
    rtp?: { payload: number; codec: string | number; rate?: number }[];
    fmtp?: { payload: number; config: string }[];
    ptime?: number;
  }

  export interface SessionDescription extends SharedAttributes {
    origin?: {
      username: string;
      sessionId: number;
      sessionVersion: number;
      netType: string;
      ipVer: number;
      address: string;
    };
    name?: string;
    timing?: { start: number; stop: number };
    media: MediaDescription[];
  }

  export function parse(sdp: string): SessionDescription;
  export function write(description: SessionDescription): string;
  export function parsePayloads(payloads: string | number): number[];
}
