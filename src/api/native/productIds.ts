import type { PackageId } from '../Billing';

/** The subscription ids in both App Store Connect and Play Console. A published id cannot change. */
export const PRODUCT_IDS: Record<PackageId, string> = {
  monthly: 'app.lanyard.pro.monthly',
  annual: 'app.lanyard.pro.annual',
};
