import { BUILTIN_FORMAT_KEYS, getFormatName } from '../formats';
import { MAX_TEMPLATE_NAME_LENGTH } from './limits';
import { normalizeField } from './normalizeTemplate';

function getNameKey(name: string): string {
  // Upper case, so that "ß" equals "SS".
  return normalizeField(name).toUpperCase();
}

/** Whether a built-in format or one of `customNames` has `name`, ignoring case and spacing. */
export function isNameInUse(name: string, customNames: readonly string[]): boolean {
  const usedNames = [...BUILTIN_FORMAT_KEYS.map(getFormatName), ...customNames];
  return usedNames.map(getNameKey).includes(getNameKey(name));
}

/** Returns `baseName` if it is unused, or else "`baseName` 2" and so on, within the length limit. */
export function createUniqueName(baseName: string, customNames: readonly string[]): string {
  let name = baseName;
  for (let copyNumber = 2; isNameInUse(name, customNames); copyNumber += 1) {
    const suffix = ` ${copyNumber}`;
    const prefix = [...baseName].slice(0, MAX_TEMPLATE_NAME_LENGTH - suffix.length).join('');
    name = prefix.trimEnd() + suffix;
  }
  return name;
}
