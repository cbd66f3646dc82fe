import sanitizeHtml, { type Attributes, type Tag } from 'sanitize-html';
import { QUOTE_ATTRIBUTE, renderEmailDocument } from './email-document';
import { createImageResolver, type ImageOptions, type ImageResolver } from './image-resolver';

const NARROWEST_SCREEN_PX = 280;

const PRESENTATION_ATTRIBUTES =
  'align alt background bgcolor border cellpadding cellspacing class color colspan dir face height id lang rowspan size start style title valign width'.split(
    ' ',
  );

const SANITIZER_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [
    ...sanitizeHtml.defaults.allowedTags,
    ...['big', 'center', 'del', 'details', 'font', 'img', 'ins', 'strike', 'style', 'tt'],
  ],
  allowedAttributes: {
    '*': PRESENTATION_ATTRIBUTES,
    a: ['href', 'target', 'rel'],
    img: ['src'],
    details: [QUOTE_ATTRIBUTE],
  },
  allowedSchemes: ['http', 'https', 'mailto', 'tel', 'data'],
  nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'xml'],
  // <style> is allowed only so that `exclusiveFilter` receives its text. The filter removes it.
  allowVulnerableTags: true,
  parseStyleAttributes: false,
};

interface SanitizeTask extends ImageOptions {
  html: string;
  foldsQuote: boolean;
}

export interface SanitizedEmail {
  html: string;
  hasRemoteImages: boolean;
}

/** A "container" holds the quoted message. Outlook's "header" is followed by it. */
function getQuoteRole({ tagName, attribs }: Tag): 'container' | 'header' | null {
  const { id = '', class: className = '', style = '', type } = attribs;
  if (/\b(gmail_quote|yahoo_quoted|protonmail_quote)\b/.test(className)) return 'container';
  if (tagName === 'blockquote' && type === 'cite') return 'container';
  const hasOutlookRule = tagName === 'div' && /border-top:\s*solid #(e1e1e1|b5c4df)/i.test(style);
  return hasOutlookRule || id.endsWith('divRplyFwdMsg') ? 'header' : null;
}

/** `max-width` does not shrink a table or its cells, so their wide fixed widths must be replaced. */
function fitToScreen({ tagName, attribs }: Tag): Attributes {
  const { width = '', style = '' } = attribs;
  const widthPx =
    /(?:^|;)\s*width:\s*(\d+)[.\d]*p[xt]/i.exec(style) ?? /^(\d+)(?:px)?$/.exec(width);
  if (tagName === 'img' || Number(widthPx?.[1] ?? 0) <= NARROWEST_SCREEN_PX) return attribs;
  const fluidWidth = tagName === 'table' ? '100%' : 'auto';
  return { ...attribs, style: `${style};width:${fluidWidth} !important` };
}

function resolveUrls(attribs: Attributes, images: ImageResolver): Attributes {
  const { src = '', background = '', href = '', style, ...resolved } = attribs;
  const imageUrl = images.resolveUrl(src.trim());
  const backgroundUrl = images.resolveUrl(background.trim());
  const isExternalLink = /^\s*(https?|mailto|tel):/i.test(href);
  return {
    ...resolved,
    ...(imageUrl && { src: imageUrl }),
    ...(backgroundUrl && { background: backgroundUrl }),
    ...(style && { style: images.resolveCss(style) }),
    ...(isExternalLink && { href, target: '_blank', rel: 'noopener noreferrer' }),
  };
}

/** Returns a self-contained document that runs no script and fits a phone's width. */
export function sanitizeEmailHtml(task: SanitizeTask): SanitizedEmail {
  const images = createImageResolver(task);
  const styleSheets: string[] = [];
  let canFold = task.foldsQuote;

  function transformTag(tagName: string, attribs: Attributes): Tag {
    const quoteRole = canFold ? getQuoteRole({ tagName, attribs }) : null;
    if (quoteRole) {
      canFold = false;
      return { tagName: 'details', attribs: { [QUOTE_ATTRIBUTE]: quoteRole } };
    }
    return {
      tagName: tagName === 'body' || tagName === 'details' ? 'div' : tagName,
      attribs: resolveUrls(fitToScreen({ tagName, attribs }), images),
    };
  }

  const sanitizedBody = sanitizeHtml(task.html, {
    ...SANITIZER_OPTIONS,
    transformTags: { '*': transformTag },
    exclusiveFilter({ tag, text }) {
      if (tag === 'style') styleSheets.push(images.resolveCss(text));
      return tag === 'style';
    },
  }).replace(/<details[^>]*>/, '$&<summary>Earlier messages</summary>');

  const { allowsRemoteImages } = task;
  return {
    html: renderEmailDocument({ sanitizedBody, styleSheets, allowsRemoteImages }),
    hasRemoteImages: images.hasSeenRemoteImage(),
  };
}
