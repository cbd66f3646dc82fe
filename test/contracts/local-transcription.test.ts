import { createLocalTranscription } from '@inbox/dev/stand-ins/transcription/local-transcription';
import { describeTranscriptionContract } from './transcription-contract';

describe('the local transcription', () => describeTranscriptionContract(createLocalTranscription));

test('a modelDirectory without a model rejects with the path of the missing file', async () => {
  const transcription = createLocalTranscription({ modelDirectory: __dirname });

  const result = transcription.transcribe({ content: Buffer.alloc(0), contentType: 'audio/wav' });

  await expect(result.finally(transcription.close)).rejects.toThrow('encoder_model.onnx');
});
