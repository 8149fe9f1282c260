import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useAppContext';

const REFRESH_INTERVAL_MILLISECONDS = 20_000;

/** Returns the time for labels such as "2 min ago", refreshed while the screen is focused. */
export function useCurrentTime(): Date {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());
  useFocusEffect(
    useCallback(() => {
      const refreshTime = (): void => setCurrentTime(clock.getCurrentTime());
      refreshTime();
      const timer = setInterval(refreshTime, REFRESH_INTERVAL_MILLISECONDS);
      return () => clearInterval(timer);
    }, [clock]),
  );
  return currentTime;
}
