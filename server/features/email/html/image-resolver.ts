import { unescape as decodePercentEscapes } from 'node:querystring';
import { MEGABYTE } from '@inbox/core/limits';

// Each reference repeats the image's bytes, so a small message could expand without bound.
const MAX_EMBEDDED_LENGTH = 12 * MEGABYTE;

export interface ImageOptions {
  /** The data: URL of each inline image, by Content-ID. */
  inlineImages: Map<string, string>;
  allowsRemoteImages: boolean;
}

export interface ImageResolver {
  /** Returns the URL that the document may load instead of `url`, or null. */
  resolveUrl: (url: string) => string | null;
  /** Applies `resolveUrl` to each url() of a style sheet or style attribute. */
  resolveCss: (css: string) => string;
  hasSeenRemoteImage: () => boolean;
}

export function createImageResolver({
  inlineImages,
  allowsRemoteImages,
}: ImageOptions): ImageResolver {
  let embeddedLength = 0;
  let hasRemoteImage = false;

  function resolveUrl(url: string): string | null {
    if (/^data:image\/(png|jpe?g|gif|webp)[;,]/i.test(url)) return url;
    if (/^cid:/i.test(url)) {
      const dataUrl = inlineImages.get(decodePercentEscapes(url.slice('cid:'.length))) ?? null;
      embeddedLength += dataUrl?.length ?? 0;
      return embeddedLength <= MAX_EMBEDDED_LENGTH ? dataUrl : null;
    }
    if (!/^(https?:)?\/\//i.test(url)) return null;
    hasRemoteImage = true;
    return allowsRemoteImages ? url.replace(/^\/\//, 'https://') : null;
  }

  function resolveCss(css: string): string {
    return css
      .replace(/<!--|-->|@import[^;]*;?|@font-face[^}]*\}?/gi, '')
      .replace(/url\(([^)]*)\)?/gi, (_, argument: string) => {
        const url = resolveUrl(argument.replace(/["'\\\s]/g, ''));
        return url ? `url('${url}')` : 'none';
      });
  }

  return { resolveUrl, resolveCss, hasSeenRemoteImage: () => hasRemoteImage };
}
