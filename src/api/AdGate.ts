export type AdOutcome = 'earned' | 'dismissed';

export interface AdGate {
  /** Rejects when no ad is available. */
  load(): Promise<void>;
  show(): Promise<AdOutcome>;
}
