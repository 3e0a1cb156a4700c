import type { TaskOutcome } from '@/stores';
import { useAppNavigation } from './useAppNavigation';
import { useShowToast } from './useShowToast';

/**
 * Returns a handler that opens the paywall or confirms a cancel, and tells whether the task
 * succeeded. `TaskOverlay` shows failures and `ModelGate` shows refusals.
 */
export function useOutcomeHandler() {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return function handleOutcome(outcome: TaskOutcome<unknown>): boolean {
    if (outcome.status === 'needsPro') navigation.navigate('Paywall');
    if (outcome.status === 'cancelled') showToast(outcome.message);
    return outcome.status === 'done';
  };
}
