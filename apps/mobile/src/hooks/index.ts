export * from './appContext';
export * from './useAndroidBack';
export * from './useAnnouncement';
export * from './useAppNavigation';
export * from './useOpenMemo';
export * from './useOutcomeHandler';
export * from './useShowToast';
