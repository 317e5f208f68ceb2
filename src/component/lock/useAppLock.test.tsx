import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Provider } from 'react-redux';
import { createFakeServices } from '../../../dev/createFakeServices';
import { EMPTY_RECORDS } from '../../domain/record/records';
import { createStore } from '../../store/createStore';
import { loadBlocked, recordsLoaded } from '../../store/storageSlice';
import { useAppSelector } from '../hook/storeHooks';
import { ServicesContext } from '../hook/useServices';
import { useAppLock } from './useAppLock';

const LOCKED_RECORDS = {
  ...EMPTY_RECORDS,
  device: { ...EMPTY_RECORDS.device, isAppLockEnabled: true },
};

/** Collects `isLocked` from each commit that has records. */
function renderLockRecorder() {
  const services = createFakeServices();
  const store = createStore(services);
  const lockStates: boolean[] = [];
  renderHook(
    () => {
      const { isLocked } = useAppLock(() => false);
      const hasRecords = useAppSelector((state) => state.storage.status === 'ready');
      useLayoutEffect(() => {
        if (hasRecords) lockStates.push(isLocked);
      });
    },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <Provider store={store}>{children}</Provider>
        </ServicesContext>
      ),
    },
  );
  return { store, lockStates };
}

describe('useAppLock', () => {
  it('is locked in the first commit that has records', () => {
    const { store, lockStates } = renderLockRecorder();

    act(() => void store.dispatch(recordsLoaded(LOCKED_RECORDS)));

    expect(lockStates).toEqual([true]);
  });

  it('locks when the records load only on a retry', () => {
    const { store, lockStates } = renderLockRecorder();

    act(() => void store.dispatch(loadBlocked('unreadable')));
    act(() => void store.dispatch(recordsLoaded(LOCKED_RECORDS)));

    expect(lockStates).toEqual([true]);
  });
});
