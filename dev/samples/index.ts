export * from './longNotes';
export * from './sampleNotes';
