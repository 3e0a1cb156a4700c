import type { Heading, Template } from '../records';
import { collapseSpaces } from '../text';

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

export type TemplateContent = Pick<Template, 'name' | 'headings'>;

/** Returns `text` as one trimmed line, with composed accents and single spaces. */
export function normalizeField(text: string): string {
  return collapseSpaces(text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC')).trim();
}

function normalizeHeading(heading: Heading): Heading {
  const text = normalizeField(heading.text);
  const hint = normalizeField(heading.hint ?? '');
  return hint ? { text, hint } : { text };
}

/** The form in which a template is stored. */
export function normalizeTemplate({ name, headings }: TemplateContent): TemplateContent {
  return { name: normalizeField(name), headings: headings.map(normalizeHeading) };
}
