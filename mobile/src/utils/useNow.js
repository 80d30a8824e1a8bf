import { MINUTE_MS, toKoreanDate } from '@dangbeon/rules/time.js';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current instant, updated on each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          setNow(Date.now());
          scheduleTick();
        },
        intervalMs - (Date.now() % intervalMs),
      );
    }
    scheduleTick();
    const subscription = AppState.addEventListener('change', () => setNow(Date.now()));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}

/** Today's date in Korea, whatever the phone's time zone. */
export function useToday() {
  return toKoreanDate(useNow());
}
