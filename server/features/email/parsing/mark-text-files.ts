const MAX_HEADER_BYTES = 64 * 1024;
/** A boundary line and the header lines that follow it. */
const PART_START = /^--([^\r\n]{1,200})\r?\n((?:(?!--)[^\r\n]+\r?\n){0,50})/gm;
const FILE_NAME_PARAMETER = /;\s*(file)?name[*\d]*\s*=\s*"?[^\s";]/i;
const BODY_TYPE = /^($|text\/(plain|html)\b)/i;

function readHeader(headers: string, name: string): string {
  const unfoldedHeaders = headers.replace(/\r?\n[ \t]/g, ' ');
  return new RegExp(`^${name}:(.*)`, 'im').exec(unfoldedHeaders)?.[1]?.trim() ?? '';
}

function readBoundary(contentType: string): string | undefined {
  return /^multipart\/.*?\bboundary ?= ?"?([^";]+)/i.exec(contentType)?.[1]?.trim();
}

function setAttachmentDisposition(headers: string): string {
  return /^content-disposition:/im.test(headers)
    ? headers.replace(/^(content-disposition:\s*)inline/im, '$1attachment')
    : `${headers}Content-Disposition: attachment\r\n`;
}

/**
 * Returns `raw` with each named text part that follows the body marked as an attachment. Apple Mail
 * and Thunderbird attach text files as "inline", and postal-mime would join those to the body.
 */
export function markTextFiles(raw: Buffer): Buffer {
  const message = raw.toString('latin1');
  const [rootHeaders = ''] = message.slice(0, MAX_HEADER_BYTES).split(/\n\r?\n/, 1);
  const rootType = readHeader(rootHeaders, 'content-type');
  // An attached message declares its boundaries in a part's content, so it stays unchanged.
  const typesByBoundary = new Map([[readBoundary(rootType), rootType]]);
  let hasSeenBody = false;

  const markedMessage = message.replace(PART_START, (source, boundary: string, headers: string) => {
    const parentType = typesByBoundary.get(boundary.trim());
    if (!parentType) return source;
    const contentType = readHeader(headers, 'content-type');
    typesByBoundary.set(readBoundary(contentType), contentType);
    if (!BODY_TYPE.test(contentType)) return source;

    const isBody = !hasSeenBody || /^multipart\/(alternative|related)/i.test(parentType);
    hasSeenBody = true;
    const parameters = contentType + readHeader(headers, 'content-disposition');
    if (isBody || !FILE_NAME_PARAMETER.test(parameters)) return source;
    return `--${boundary}\r\n${setAttachmentDisposition(headers)}`;
  });
  return markedMessage === message ? raw : Buffer.from(markedMessage, 'latin1');
}
