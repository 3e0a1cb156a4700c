export * from './builtinFormats';
export {
  BUILTIN_FORMAT_KEYS,
  type BuiltinFormatKey,
  HALVE_RATIO,
  MAX_WORD_COUNT,
  type SectionRole,
  TARGET_WORD_COUNT,
} from './definitions';
export * from './sectionRoles';
