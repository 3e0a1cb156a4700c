export * from './describeModelError';
export * from './generateValidated';
export * from './writeMemo';
