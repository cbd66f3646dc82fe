import { signatureContentSchema } from '@inbox/core/contract/signature';
import * as v from 'valibot';

const logoSchema = v.variant('source', [
  v.object({ source: v.literal('none') }),
  v.object({ source: v.literal('server'), fileId: v.string() }),
  v.object({ source: v.literal('device'), uri: v.string(), dataUrl: v.string() }),
]);

export const signatureFormSchema = v.object({
  ...signatureContentSchema.entries,
  logo: logoSchema,
});

export type Logo = v.InferOutput<typeof logoSchema>;
