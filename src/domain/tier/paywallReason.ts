export type ProFeature =
  'templates' | 'grid' | 'export' | 'evidenceHistory' | 'multipleReminders' | 'planner';

/** What opened the paywall. It selects the headline. */
export type PaywallReason = ProFeature | 'holderLimit' | 'credentialLimit' | 'upgrade';
