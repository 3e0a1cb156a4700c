export { hasPendingAnswer, selectQuestionSet, selectReview } from './adviceState';
export { createStores, type StoreName, type Stores } from './createStores';
export type { DataOutcome } from './dataStore';
export type { PurchaseOutcome, RestoreOutcome } from './entitlementStore';
export type { TaskOutcome } from './generationState';
export { selectCurrentVersion, selectMemo, selectVersions } from './libraryState';
export { isVersionInFormat, recheckVersion } from './memoFields';
export { selectCanUseModel } from './modelStore';
export { selectIsReadOnly } from './storageHealthStore';
