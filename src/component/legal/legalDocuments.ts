import { Platform } from 'react-native';
import { DISCLAIMER } from '../../domain/disclaimer';
import { MAX_CREDENTIAL_COUNT } from '../../domain/record/limits';
import { formatNumber } from '../../domain/text/formatCount';
import { ENTITLEMENT_CACHE_DAYS } from '../../domain/tier/entitlementChanges';
import { STORE_NAME } from '../tier/storeName';

export type LegalPage = 'terms' | 'privacy';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const SYSTEM_BACKUP =
  Platform.OS === 'ios'
    ? 'If you back up this device to iCloud or a computer, that copy and your evidence files are included.'
    : 'A direct transfer to a new device carries that copy and your evidence files. A cloud backup carries the copy only, and only when Android can encrypt it with your screen lock.';

const STORE_TERMS =
  Platform.OS === 'ios'
    ? 'Apple’s standard Licensed Application End User License Agreement also applies.'
    : 'The Google Play Terms of Service also apply.';

const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary:
    'Lanyard has no account, no server and no tracking. It sends your records nowhere unless you share them or your device backs them up.',
  sections: [
    {
      heading: 'What is stored',
      paragraphs: [
        'Holders, credentials, templates and evidence files are kept in Lanyard’s private storage on this device.',
        'Masking and the app lock hide what is on screen. They do not encrypt it: stored data is protected by your device’s own encryption and passcode.',
      ],
    },
    {
      heading: 'Your device’s backup',
      paragraphs: [
        `So that your records can follow you to a new device, Lanyard keeps an automatic copy of them, with numbers in full. ${SYSTEM_BACKUP} You control this in your device’s settings.`,
      ],
    },
    {
      heading: 'Photos and files',
      paragraphs: [
        'Lanyard reads only the photos and files that you choose. A photo from the camera or photo library is saved without its location data. An image attached as a document is stored unchanged, including any location in it.',
      ],
    },
    {
      heading: 'Reminders',
      paragraphs: [
        'Reminders are scheduled on this device, with no push service. They can show a credential’s title and holder on your lock screen. Numbers are masked.',
      ],
    },
    {
      heading: 'Exports and backups you make',
      paragraphs: [
        'These files go only where you send them. Masking covers the text of an export, not what an evidence file shows.',
        'A backup holds everything, with numbers in full. A passphrase encrypts the contents of the ZIP file, but not the names of the files in it. A lost passphrase cannot be recovered.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        `Payments are handled by ${STORE_NAME}, under its own privacy policy. Lanyard asks it for prices and whether you are subscribed. It sends none of your records and never sees your payment details.`,
      ],
    },
    {
      heading: 'The planner’s ad',
      paragraphs: [
        'The only ad is a promotion of Lanyard Pro that is built into the app. It plays when you ask for it, and uses no ad network or advertising identifier.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Delete all data, in Settings, removes your records, evidence, reminders and the automatic copy from this device. Files that you shared or saved elsewhere, and earlier device backups, are not affected.',
      ],
    },
  ],
};

const TERMS: LegalDocument = {
  title: 'Terms',
  summary: DISCLAIMER,
  sections: [
    {
      heading: 'Your responsibility',
      paragraphs: [
        'You are responsible for what you enter and for renewing on time. Planner dates are suggestions, and your device can delay or block a reminder.',
        'Keep other people’s details only if you are allowed to.',
      ],
    },
    {
      heading: 'Free and Pro',
      paragraphs: [
        `Free covers one holder and ten credentials, with one reminder each. Pro lifts those limits, up to the app’s capacity of ${formatNumber(MAX_CREDENTIAL_COUNT)} credentials. It adds five reminders, templates, the team grid, evidence history, exports and the planner without ads.`,
      ],
    },
    {
      heading: 'Subscriptions',
      paragraphs: [
        `Pro is a monthly or annual subscription, charged by ${STORE_NAME} at the price shown when you subscribe. It renews automatically unless you cancel at least 24 hours before the period ends.`,
        'A free trial, where offered, is for new subscribers to the monthly plan. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
        `To cancel, choose Manage subscription in Settings. Deleting the app or its data does not cancel a subscription. Refunds are handled by ${STORE_NAME}.`,
      ],
    },
    {
      heading: 'When Pro ends',
      paragraphs: [
        'Nothing is deleted. Your records stay readable and editable, and you can still back them up. Each credential keeps one reminder, and earlier versions of evidence are hidden until you subscribe again.',
        `Without a connection, Pro lasts for ${ENTITLEMENT_CACHE_DAYS} days from the last check with the store. It returns at the next successful check.`,
      ],
    },
    {
      heading: 'Your records',
      paragraphs: [
        'Your records are yours. No copy is kept on a server, so only a backup can bring them back if this device is lost.',
      ],
    },
    { heading: 'Store terms', paragraphs: [STORE_TERMS] },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalPage, LegalDocument> = { terms: TERMS, privacy: PRIVACY };
