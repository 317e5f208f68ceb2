function createObjectUrl(content: Uint8Array | string, mimeType: string): string {
  return URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
}

export function openInNewTab(content: Uint8Array | string, mimeType: string): void {
  window.open(createObjectUrl(content, mimeType), '_blank');
}

export function downloadFile(fileName: string, bytes: Uint8Array, mimeType: string): void {
  const link = document.createElement('a');
  link.href = createObjectUrl(bytes, mimeType);
  link.download = fileName;
  link.click();
}
