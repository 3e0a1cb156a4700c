export { compareVersions, type VersionComparison } from './compareVersions';
export type { TextChange } from './diffText';
