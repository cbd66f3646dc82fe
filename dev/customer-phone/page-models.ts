/** The JSON that the customer's phone exchanges with its page. */

export interface BusinessListing {
  name: string;
  number: string;
  address: string;
}

export interface FileLink {
  name: string;
  url: string;
  isImage: boolean;
}

export interface PhoneText {
  from: string;
  to: string;
  body: string;
  sentAt: string;
  files: FileLink[];
}

export interface MailboxMessage {
  from: string;
  fromName: string;
  to: string;
  subject: string;
  text: string;
  messageId: string | undefined;
  /** The HTML part as a page, if there is one. */
  htmlUrl: string | null;
  files: FileLink[];
  caughtAt: string;
}

export interface EncodedFile {
  name: string;
  content_base64: string;
}
