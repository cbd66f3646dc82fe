import { FULL_SCALE, SAMPLE_RATE_HZ } from '../../carrier/audio/pcm';

/** Frames arrive at uneven intervals, so playback starts this long after the first one. */
const JITTER_BUFFER_SEC = 0.08;

export type Samples = Int16Array<ArrayBuffer>;

export interface Speaker {
  /** Must be called from a user gesture before anything is audible. */
  resume: () => void;
  queueFrame: (samples: Int16Array) => void;
  /** Returns a function that stops the loop. */
  startLoop: (samples: Int16Array) => () => void;
}

export function createSpeaker(): Speaker {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  let queueEndSec = 0;

  function createSource(samples: Int16Array, loop: boolean): AudioBufferSourceNode {
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
    buffer.getChannelData(0).set(Float32Array.from(samples, (sample) => sample / FULL_SCALE));
    const source = new AudioBufferSourceNode(context, { buffer, loop });
    source.connect(context.destination);
    return source;
  }

  return {
    resume: () => void context.resume(),
    queueFrame(samples) {
      if (queueEndSec <= context.currentTime) queueEndSec = context.currentTime + JITTER_BUFFER_SEC;
      createSource(samples, false).start(queueEndSec);
      queueEndSec += samples.length / SAMPLE_RATE_HZ;
    },
    startLoop(samples) {
      const source = createSource(samples, true);
      source.start();
      return () => source.stop();
    },
  };
}

/** Resolves with a function that releases the microphone. */
export async function openMicrophone(onFrame: (samples: Samples) => void): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule('/microphone-worklet.js');
  const worklet = new AudioWorkletNode(context, 'microphone', { numberOfOutputs: 0 });
  worklet.port.onmessage = ({ data }: MessageEvent<Samples>) => onFrame(data);
  context.createMediaStreamSource(stream).connect(worklet);
  return () => {
    for (const track of stream.getTracks()) track.stop();
    void context.close();
  };
}
