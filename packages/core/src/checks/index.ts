export { checkMemo, checkText } from './checkMemo';
export { addLineToMemo, applyManualEdit, resolveFlag, type FlagAnswer } from './editMemo';
export { inspectMemo, type LeftOutItem, type MemoInspection } from './inspectMemo';
export { getPassages, LIST_MARKER } from './passages';
export { FLAG_REASONS } from './reasons';
export { findSourceLines } from './sources';
