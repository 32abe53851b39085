import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The start of the current local day. It updates at midnight and on return to the foreground. */
export function useToday(): Date {
  const [today, setToday] = useState(() => startOfToday());

  useEffect(() => {
    const updateToday = () => setToday(startOfToday());
    const timeout = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now());
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [today]);

  return today;
}
