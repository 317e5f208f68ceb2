import type { AdGate } from '../src/api/AdGate';

export interface FakeAdGate extends AdGate {
  outcome: 'earned' | 'dismissed' | 'failsToLoad' | 'neverLoads';
  showCount: number;
}

export function createFakeAdGate(): FakeAdGate {
  let isLoaded = false;

  const adGate: FakeAdGate = {
    outcome: 'earned',
    showCount: 0,

    async load() {
      if (adGate.outcome === 'failsToLoad') throw new Error('No ad (outcome=failsToLoad).');
      if (adGate.outcome === 'neverLoads') await new Promise(() => {});
      isLoaded = true;
    },

    async show() {
      if (!isLoaded) throw new Error('show() requires a completed load().');
      isLoaded = false;
      adGate.showCount += 1;
      return adGate.outcome === 'earned' ? 'earned' : 'dismissed';
    },
  };
  return adGate;
}
