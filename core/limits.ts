const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  socketMessageBytes: 64 * KILOBYTE,
  inboundMailBytes: 35 * MEGABYTE,
  inboundMailRecipients: 100,
  emailAttachmentBytes: 25 * MEGABYTE,
  emailAttachmentCount: 50,
  emailCcCount: 20,
  emailSubjectLength: 250,
  emailBodyLength: 100_000,
  textAttachmentBytes: 5 * MEGABYTE,
  textAttachmentCount: 10,
  textBodyLength: 1600,
  noteLength: 4000,
  imagePixels: 50_000_000,
  logoBytes: 2 * MEGABYTE,
  savedReplyTitleLength: 40,
  savedReplyBodyLength: 1000,
  signatureTextLength: 300,
  teammateCount: 5,
  extraAddressCount: 10,
} as const;

export const PAGE_SIZE = 50;
