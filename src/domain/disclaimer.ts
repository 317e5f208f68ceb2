export const DISCLAIMER =
  'Lanyard reports only what was entered. It gives no legal advice, does not check records with issuers and does not certify compliance.';
