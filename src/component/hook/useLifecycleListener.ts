import { useEffect, useEffectEvent } from 'react';
import type { LifecycleEvent } from '../../api/AppLifecycle';
import { useServices } from './useServices';

export function useLifecycleListener(listener: (event: LifecycleEvent) => void): void {
  const { appLifecycle } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => appLifecycle.subscribe((event) => handleEvent(event)), [appLifecycle]);
}
