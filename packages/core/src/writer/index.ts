export { createWriter, TEMPERATURE } from './createWriter';
export { INSTRUCTIONS } from './instructions';
export { END_MARKER, getSlotName } from './promptFormat';
export type { PromptBlock, PromptLine, Slot, SlotRequest, TaskContext } from './taskContext';
