const NON_ASCII_OR_IRREGULAR_SPACE = /[^ -~]| {2}/;
const IRREGULAR_SPACE = /\s{2,}|[^\S ]/g;
const ACCENT_OR_INVISIBLE = /[\u0300-\u036f\u00ad\u200b\u2060]/g;

/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', '’': "'" };
const REPLACEABLE = /[øæœß’]/g;

/** Returns `text` with each run of whitespace as one space. */
export function collapseSpaces(text: string): string {
  return text.replace(IRREGULAR_SPACE, ' ');
}

/** Returns `text` in lower case, without accents, and with each run of whitespace as one space. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (!NON_ASCII_OR_IRREGULAR_SPACE.test(lowerCase)) return lowerCase;
  return collapseSpaces(lowerCase)
    .normalize('NFD')
    .replace(ACCENT_OR_INVISIBLE, '')
    .replace(REPLACEABLE, (character) => REPLACEMENTS[character] ?? character);
}
