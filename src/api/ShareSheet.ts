/** Both calls also resolve when the user cancels. */
export interface ShareSheet {
  /** `path` must be inside the cache directory. Recipients see its last segment as the name. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
