import { useEffect, useState } from 'react';
import { useServices } from '@/hooks';

/** The current date. It changes at midnight, and when the app returns to the foreground. */
export function useToday(): Date {
  const { system } = useServices();
  const [today, setToday] = useState(() => new Date());
  useEffect(
    () =>
      system.subscribeToLifecycle((state) => {
        if (state === 'active') setToday(new Date());
      }),
    [system],
  );
  useEffect(() => {
    const nextMidnight = new Date(today).setHours(24, 0, 0, 0);
    const timeoutId = setTimeout(() => setToday(new Date()), nextMidnight - Date.now());
    return () => clearTimeout(timeoutId);
  }, [today]);
  return today;
}
