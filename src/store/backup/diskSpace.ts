import type { FileStore } from '../../api/FileStore';
import { DiskFullError } from '../../domain/error/DiskFullError';
import { formatByteCount } from '../../domain/text/formatByteCount';

export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const missingByteCount = byteCount - (await fileStore.getFreeByteCount());
  if (missingByteCount <= 0) return;
  const error = new DiskFullError();
  error.message = `This device is out of storage. Free up ${formatByteCount(missingByteCount)} and try again.`;
  throw error;
}
