export { analyzeNotes, type NotesAnalysis } from './analyzeNotes';
export { maskCoachQuestions } from './coachQuestions';
export { findCues, type CueKind } from './cues';
export { detectLanguage } from './detectLanguage';
export {
  appendToNotes,
  MAX_NOTES_CHARACTERS,
  MIN_NOTES_CHARACTERS,
  validateNotes,
} from './editNotes';
export { getKeywords } from './keywords';
export type { NoteLine } from './noteLine';
