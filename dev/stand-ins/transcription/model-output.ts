import type { InferenceSession, Tensor } from 'onnxruntime-web';

export function getOutput(outputs: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new Error(`The model has no output named "${name}"`);
  return tensor;
}
