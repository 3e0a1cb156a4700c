import type { BuiltinFormatKey, SectionRole } from '../../formats/definitions';

export interface FormatText {
  sections: Record<BuiltinFormatKey, readonly (readonly [heading: string, hint: string])[]>;
  /** The body of a section that the notes don't cover. */
  uncoveredSection: string;
  /** The body of a section that Halve length emptied. */
  omittedSection: string;
  /** Space-separated word prefixes that reveal the role of a custom heading. */
  rolePrefixes: Record<Exclude<SectionRole, 'other'>, string>;
}
