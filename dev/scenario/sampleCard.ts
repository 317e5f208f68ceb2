import type { Evidence } from '../../src/domain/record/types';

let cardBytes: Uint8Array | undefined;
let fileCount = 0;

/** Returns a PNG of a generic license card. */
export function drawSampleCard(): Uint8Array {
  if (cardBytes) return cardBytes;
  const canvas = Object.assign(document.createElement('canvas'), { width: 1000, height: 630 });
  const context = canvas.getContext('2d')!;
  const shapes = [
    ['#DCE5F5', 0, 0, 1000, 630],
    ['#FFFFFF', 60, 60, 880, 510],
    ['#16264A', 110, 110, 420, 56],
    ['#B9C6E6', 110, 230, 230, 280],
    ['#B9C6E6', 390, 240, 480, 32],
    ['#B9C6E6', 390, 320, 380, 32],
    ['#2150C8', 390, 460, 260, 44],
  ] as const;
  for (const [color, x, y, width, height] of shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, x === 0 ? 0 : 20);
    context.fill();
  }
  const base64 = canvas.toDataURL('image/png').split(',')[1]!;
  cardBytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return cardBytes;
}

export function createPhotoSample(label: string): Partial<Evidence> {
  fileCount += 1;
  const file = {
    relativePath: `sample-${fileCount}.png`,
    fileName: 'card.png',
    mimeType: 'image/png',
    sizeBytes: drawSampleCard().length,
  } as const;
  return { label, file };
}
