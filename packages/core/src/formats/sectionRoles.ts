import { LANGUAGE_PACKS } from '../languages';
import { type Heading, LANGUAGES } from '../records';
import { foldText } from '../text';
import { getFormatHeadings, isBuiltinFormatKey } from './builtinFormats';
import { BUILTIN_FORMAT_KEYS, FORMAT_DEFINITIONS, type SectionRole } from './definitions';

/** The first match wins, so "Budget risks" is a risk section and "Budget request" an ask. */
const ROLES_BY_PRECEDENCE = [
  'risk',
  'recommendation',
  'ask',
  'options',
  'feedback',
  'nextSteps',
  'figures',
  'progress',
  'summary',
  'context',
] as const;

interface RoleIndex {
  builtinRoles: Map<string, SectionRole>;
  patterns: { role: SectionRole; pattern: RegExp }[];
}

let roleIndex: RoleIndex | undefined;

function buildRoleIndex(): RoleIndex {
  const builtinRoles = new Map<string, SectionRole>();
  for (const language of LANGUAGES) {
    for (const key of BUILTIN_FORMAT_KEYS) {
      getFormatHeadings(key, language).forEach(({ text }, index) => {
        builtinRoles.set(foldText(text), FORMAT_DEFINITIONS[key].roles[index] ?? 'other');
      });
    }
  }
  const patterns = ROLES_BY_PRECEDENCE.map((role) => {
    const prefixes = LANGUAGES.map((code) => LANGUAGE_PACKS[code].formats.rolePrefixes[role]);
    const alternatives = foldText(prefixes.join(' ')).replaceAll(' ', '|');
    return { role, pattern: new RegExp(`\\b(?:${alternatives})`) };
  });
  return { builtinRoles, patterns };
}

function findRole(text: string): SectionRole | undefined {
  roleIndex ??= buildRoleIndex();
  const foldedText = foldText(text).trim();
  return (
    roleIndex.builtinRoles.get(foldedText) ??
    roleIndex.patterns.find(({ pattern }) => pattern.test(foldedText))?.role
  );
}

/** One role per heading. A custom heading, in any language, is judged by its text, then its hint. */
export function getSectionRoles(headings: readonly Heading[], formatKey = ''): SectionRole[] {
  if (isBuiltinFormatKey(formatKey)) {
    const { roles } = FORMAT_DEFINITIONS[formatKey];
    if (roles.length === headings.length) return [...roles];
  }
  return headings.map(({ text, hint = '' }) => findRole(text) ?? findRole(hint) ?? 'other');
}
