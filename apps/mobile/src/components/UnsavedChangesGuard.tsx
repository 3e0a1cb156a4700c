import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '@/hooks';
import { ConfirmationDialog } from './common';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Names what would be lost. */
  message: string;
}

/** Asks before the current screen closes with unsaved changes. */
export function UnsavedChangesGuard({ hasChanges, message }: UnsavedChangesGuardProps) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmationDialog
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
