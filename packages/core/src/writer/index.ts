export { createWriter, TEMPERATURE } from './createWriter';
export { INSTRUCTIONS } from './instructions';
export { END_MARKER, getSlotName } from './promptFormat';
