export * from './convertPastedTranscript';
export * from './importNotes';
