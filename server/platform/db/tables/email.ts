import type { ColumnType } from 'kysely';
import type { DkimKey } from '../../mail/dkim-keys';
import type { Json } from '../column-types';

export interface InlineImage {
  contentId: string;
  fileId: string;
}

export interface EmailTables {
  /** The parts of an email item that the app's replica does not need. */
  emailMessages: {
    itemId: string;
    messageId: string | null;
    /** The Message-IDs of the thread, oldest first. The last one is the parent. */
    referenceIds: string[];
    /** As received. It is sanitised on every read, so sanitiser fixes apply to old mail too. */
    html: string | null;
    inlineImages: ColumnType<InlineImage[], string | undefined, string>;
  };
  appDkimKeys: { domainName: string; dkimKey: Json<DkimKey> };
}
