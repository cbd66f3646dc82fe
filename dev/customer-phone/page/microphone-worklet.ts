import { FRAME_SAMPLE_COUNT, FULL_SCALE } from '../../carrier/audio/pcm';

// TypeScript's DOM library does not declare the globals of an AudioWorklet.
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

/** Posts its input as frames of 16-bit samples. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  private readonly pendingSamples: number[] = [];

  process(inputs: Float32Array[][]): boolean {
    this.pendingSamples.push(...(inputs[0]?.[0] ?? []));
    while (this.pendingSamples.length >= FRAME_SAMPLE_COUNT) {
      const frame = this.pendingSamples.splice(0, FRAME_SAMPLE_COUNT);
      this.port.postMessage(
        Int16Array.from(frame, (sample) => FULL_SCALE * Math.max(-1, Math.min(1, sample))),
      );
    }
    return true;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
