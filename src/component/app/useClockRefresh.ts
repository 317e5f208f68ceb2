import { useEffect } from 'react';
import { MILLISECONDS_PER_MINUTE } from '../../domain/date/localTime';
import { clockRead, readTime } from '../../store/timeSlice';
import { useAppDispatch } from '../hook/storeHooks';
import { useLifecycleListener } from '../hook/useLifecycleListener';
import { useServices } from '../hook/useServices';

/** Reads the clock on foreground and at the start of each minute, which includes local midnight. */
export function useClockRefresh(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useLifecycleListener((event) => {
    if (event === 'active') dispatch(clockRead(readTime(clock)));
  });

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function refreshTime(): void {
      const time = readTime(clock);
      dispatch(clockRead(time));
      const delay = MILLISECONDS_PER_MINUTE - (time.now % MILLISECONDS_PER_MINUTE);
      timeout = setTimeout(refreshTime, delay);
    }
    refreshTime();
    return () => clearTimeout(timeout);
  }, [clock, dispatch]);
}
