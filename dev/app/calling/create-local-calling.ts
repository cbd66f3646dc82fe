import type { Calling } from '@inbox/app/providers/calling';
import type { ProviderContext } from '@inbox/app/providers/providers';
import { createCallingPlatform } from './create-calling-platform';
import { createWebRtcCalling } from './create-webrtc-calling';

export function createLocalCalling({ lane }: ProviderContext): Calling {
  return createWebRtcCalling(lane, createCallingPlatform());
}
