export const MAX_TEMPLATE_NAME_LENGTH = 40;
export const MIN_HEADING_COUNT = 1;
export const MAX_HEADING_COUNT = 12;
export const MAX_HEADING_LENGTH = 60;
/** Hints share the model's context window with the notes. */
export const MAX_HINT_LENGTH = 200;
