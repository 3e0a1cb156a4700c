export * from './importNotes';
