import { UserFacingError } from '../error/UserFacingError';

const MESSAGES = {
  foreign: 'This file is not a Lanyard backup. Choose the ZIP file that Lanyard saved.',
  damaged: 'This backup is damaged or incomplete. Try another copy, or an earlier backup.',
  newerFormat: 'A newer version of Lanyard made this backup. Update the app, then try again.',
  wrongPassphrase: 'That passphrase does not open this backup. Check it and try again.',
} as const;

type BackupErrorReason = keyof typeof MESSAGES;

/** A backup or snapshot cannot be read. `cause` names the file, record or field at fault. */
export class BackupError extends UserFacingError {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, cause?: unknown) {
    super(MESSAGES[reason], { cause });
    this.reason = reason;
  }
}

export function hasBackupErrorReason(error: unknown, reason: BackupErrorReason): boolean {
  return error instanceof BackupError && error.reason === reason;
}
