export * from './backupFile';
export * from './mergeBackup';
export type { Backup, Library } from './schema';
