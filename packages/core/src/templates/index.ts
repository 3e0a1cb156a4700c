export { MAX_HEADING_COUNT, MIN_HEADING_COUNT } from './limits';
export { normalizeTemplate, type TemplateContent } from './normalizeTemplate';
export { createUniqueName } from './templateNames';
export { type TemplateFieldPath, validateTemplate } from './validateTemplate';
