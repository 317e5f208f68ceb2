import { useEffect, useState } from 'react';
import { useLifecycleListener } from '../hook/useLifecycleListener';
import { useServices } from '../hook/useServices';
import { useIsLocked } from '../lock/useIsLocked';

const TICK_MILLISECONDS = 1000;

/** Returns the seconds left. It pauses while the app is out of the foreground or locked. */
export function useCountdown(durationSeconds: number): number {
  const { appLifecycle } = useServices();
  const isLocked = useIsLocked();
  const [isActive, setIsActive] = useState(() => appLifecycle.isForeground());
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useLifecycleListener((event) => {
    if (event !== 'blur') setIsActive(event === 'active');
  });

  const isRunning = isActive && !isLocked && remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(
      () => setRemainingSeconds((seconds) => Math.max(seconds - 1, 0)),
      TICK_MILLISECONDS,
    );
    return () => clearInterval(interval);
  }, [isRunning]);

  return remainingSeconds;
}
