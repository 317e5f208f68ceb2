export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns `340 KB`, `1.8 MB` or `25 MB`. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / 1024)} KB`;
  return `${Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}
