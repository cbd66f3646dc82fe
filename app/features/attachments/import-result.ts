import type { Attachment } from '@inbox/core/models/item';

export interface ImportResult {
  attachments: Attachment[];
  /** A user-facing sentence for each file that was left out. */
  errors: string[];
}
