export { Database, type StorageStatus } from './database';
export { getLoadedLibrary, loadLibrary, putLibrary } from './library';
export type { Tables } from './tables';
export { Timer } from './timer';
