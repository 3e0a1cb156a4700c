// Every repetition is bounded or excludes its opening mark, so that matching stays linear.
const HTML_TAG =
  /<\/?(?:a|b|i|u|p|br|hr|ul|ol|li|em|strong|span|div|h[1-6]|table|tr|td|th)\b[^<>]*>/gi;
const LINK = /!?\[([^[\]]*)\]\([^()\s]*\)/g;
/** Transcriber tags such as `{vocalsound}`, and Kramdown attributes such as `{#id}`. */
const BRACE_TAG = /\{[#:]?[a-z][\w-]*\}/gi;
const STRONG_OR_CODE = /\*{2,}|(?<![\p{L}\d])_{2,3}|_{2,3}(?![\p{L}\d])|`+/gu;
const EMPHASIS = /(?<![\p{L}\d])([*_])([^\s*_](?:[^*_]*[^\s*_])?)\1(?![\p{L}\d])/gu;
const MARKUP_CHARACTER = /[<[{*_`]/;

/** A bullet needs a following space, so that the sign of "-0.8M" is kept. */
const BULLET = /^(?:[-*+–—]\s+|[•◦▪‣·●\uf0b7]\s*|<li>\s*)(?:\[[\sxX]\]\s+)?/;
/** Not before a figure, where `>` means "more than". */
const QUOTE_MARK = /^>+\s+(?![\s\d$€£])/;

export const HEADING_MARK = /^#{1,6}\s+/;
export const CODE_FENCE = /^(?:```|:::)[\w-]*$/;
export const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function removeBullet(text: string): string {
  return text.replace(QUOTE_MARK, '').replace(BULLET, '');
}

/** Removes Markdown and HTML marks within one line, and keeps their text. */
export function removeInlineMarkup(text: string): string {
  if (!MARKUP_CHARACTER.test(text)) return text;
  return text
    .replace(HTML_TAG, ' ')
    .replace(BRACE_TAG, '')
    .replace(LINK, '$1')
    .replace(STRONG_OR_CODE, '')
    .replace(EMPHASIS, '$2')
    .replace(/ {2,}/g, ' ')
    .trim();
}
