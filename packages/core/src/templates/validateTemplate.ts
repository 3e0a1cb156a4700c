import {
  MAX_HEADING_COUNT,
  MAX_HEADING_LENGTH,
  MAX_HINT_LENGTH,
  MAX_TEMPLATE_NAME_LENGTH,
  MIN_HEADING_COUNT,
} from './limits';
import { normalizeTemplate, type TemplateContent } from './normalizeTemplate';
import { isNameInUse } from './templateNames';

export type TemplateFieldPath = 'name' | 'headings' | `headings.${number}.${'text' | 'hint'}`;

export interface TemplateIssue {
  path: TemplateFieldPath;
  code: 'required' | 'tooLong' | 'nameInUse' | 'headingCount';
  /** Shown beside the field. */
  message: string;
}

function checkRequired(path: TemplateFieldPath, text: string, message: string): TemplateIssue[] {
  return text === '' ? [{ path, code: 'required', message }] : [];
}

function checkLength(path: TemplateFieldPath, text: string, maxLength: number): TemplateIssue[] {
  const characterCount = [...text].length;
  if (characterCount <= maxLength) return [];
  const message = `Use at most ${maxLength} characters. This has ${characterCount}.`;
  return [{ path, code: 'tooLong', message }];
}

function checkUniqueName(name: string, otherNames: readonly string[]): TemplateIssue[] {
  if (!isNameInUse(name, otherNames)) return [];
  return [{ path: 'name', code: 'nameInUse', message: 'Another template already has this name.' }];
}

function checkHeadingCount(headingCount: number): TemplateIssue[] {
  if (headingCount >= MIN_HEADING_COUNT && headingCount <= MAX_HEADING_COUNT) return [];
  const message = `Use ${MIN_HEADING_COUNT} to ${MAX_HEADING_COUNT} headings.`;
  return [{ path: 'headings', code: 'headingCount', message }];
}

/** Returns the issues in field order. `otherNames` are those of the other custom templates. */
export function validateTemplate(
  content: TemplateContent,
  otherNames: readonly string[],
): TemplateIssue[] {
  const { name, headings } = normalizeTemplate(content);
  return [
    ...checkRequired('name', name, 'Enter a name.'),
    ...checkLength('name', name, MAX_TEMPLATE_NAME_LENGTH),
    ...checkUniqueName(name, otherNames),
    ...checkHeadingCount(headings.length),
    ...headings.flatMap(({ text, hint = '' }, index) => [
      ...checkRequired(`headings.${index}.text`, text, 'Enter a heading.'),
      ...checkLength(`headings.${index}.text`, text, MAX_HEADING_LENGTH),
      ...checkLength(`headings.${index}.hint`, hint, MAX_HINT_LENGTH),
    ]),
  ];
}
