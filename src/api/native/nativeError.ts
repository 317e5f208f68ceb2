import { DiskFullError } from '../../domain/error/DiskFullError';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { BYTES_PER_MEGABYTE } from '../../domain/text/formatByteCount';
import type { FileStore } from '../FileStore';

/** `NSFileWriteOutOfSpaceError` and `ENOSPC`. Their iOS messages are localized. */
const DISK_FULL_CODES = ['NSCocoaErrorDomain:640', 'NSPOSIXErrorDomain:28'];
const DISK_FULL_MESSAGE_PATTERN = /ENOSPC|No space left|SQLITE_FULL|disk is full/i;
/** Writes fail before the reported free space reaches zero. */
const RESERVED_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;

/** A native rejection is not always an instance of `Error`. */
export function parseNativeError(error: unknown): { code: string; message: string } {
  const { code, message } = (error ?? {}) as { code?: string; message?: string };
  return { code: code ?? '', message: message ?? '' };
}

export function isDiskFullError(error: unknown): boolean {
  const { code, message } = parseNativeError(error);
  return DISK_FULL_CODES.includes(code) || DISK_FULL_MESSAGE_PATTERN.test(message);
}

/**
 * Throws `DiskFullError` if `error` reports a full disk, or if `requiredByteCount` does not fit:
 * several iOS calls give no cause. Call it before deleting partial output, which frees space.
 */
export async function throwIfDiskFull(
  error: unknown,
  fileStore: Pick<FileStore, 'getFreeByteCount'>,
  requiredByteCount = 0,
): Promise<void> {
  const isDiskFull =
    isDiskFullError(error) ||
    (await fileStore.getFreeByteCount()) < requiredByteCount + RESERVED_BYTE_COUNT;
  if (isDiskFull) throw new DiskFullError({ cause: error });
}

export function toUserFacingError(error: unknown, fallbackMessage: string): UserFacingError {
  if (error instanceof UserFacingError) return error;
  if (isDiskFullError(error)) return new DiskFullError({ cause: error });
  return new UserFacingError(fallbackMessage, { cause: error });
}
