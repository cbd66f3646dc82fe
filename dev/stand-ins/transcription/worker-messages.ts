export interface TranscriptionRequest {
  requestId: number;
  wav: Uint8Array;
}

export type TranscriptionResponse = { requestId: number } & (
  { text: string } | { errorMessage: string }
);
