import { generatePDF } from 'react-native-html-to-pdf';
import { createFakeIdGenerator } from '../../../dev/createId.fake';
import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { DiskFullError } from '../../domain/error/DiskFullError';
import { createPdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const OUTPUT_PATH = '/app/Caches/report.pdf';
const REQUEST = { html: '<p>', widthPoints: 595.28, heightPoints: 841.89, outputPath: OUTPUT_PATH };

let fileStore;
let renderer;

function writeOutput({ fileName }, bytes = Uint8Array.of(1)) {
  const filePath = `${fileStore.cacheDirectory}/${fileName}12345.pdf`;
  fileStore.writeBytes(filePath, bytes);
  return { filePath };
}

beforeEach(() => {
  jest.useFakeTimers();
  fileStore = createFakeFileStore();
  renderer = createPdfRenderer(fileStore, createFakeIdGenerator());
  generatePDF.mockReset().mockImplementation(async (options) => writeOutput(options));
});

afterEach(() => jest.useRealTimers());

test('moves the generated file to outputPath', async () => {
  await renderer.renderPdf(REQUEST);

  expect([...fileStore.files.keys()]).toEqual([OUTPUT_PATH]);
});

test('requests a white page of whole points, without padding, in private storage', async () => {
  await renderer.renderPdf(REQUEST);

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>',
    fileName: expect.any(String),
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('starts a request only after the previous one ended', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

  void renderer.renderPdf(REQUEST);
  void renderer.renderPdf(REQUEST);
  await jest.advanceTimersByTimeAsync(1000);

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('times out when iOS never answers', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

  const result = renderer.renderPdf(REQUEST).catch((error) => error);
  await jest.advanceTimersByTimeAsync(60_000);

  expect((await result).message).toMatch('took too long');
});

test("explains Android's timeout and deletes its partial file", async () => {
  generatePDF.mockImplementation(async (options) => {
    writeOutput(options);
    throw { code: 'PDF_CONVERSION_TIMEOUT' };
  });

  await expect(renderer.renderPdf(REQUEST)).rejects.toThrow('took too long');

  expect(fileStore.files.size).toBe(0);
});

test('rejects when iOS resolves without having written the file', async () => {
  generatePDF.mockResolvedValue({ filePath: '/tmp/missing.pdf' });

  await expect(renderer.renderPdf(REQUEST)).rejects.toThrow('could not be created');
});

test('names a full disk as the cause of a missing file', async () => {
  generatePDF.mockResolvedValue({ filePath: '/tmp/missing.pdf' });
  fileStore.capacityByteCount = 0;

  await expect(renderer.renderPdf(REQUEST)).rejects.toThrow(DiskFullError);
});

test('rejects an empty file and deletes it', async () => {
  generatePDF.mockImplementation(async (options) => writeOutput(options, new Uint8Array()));

  await expect(renderer.renderPdf(REQUEST)).rejects.toThrow('could not be created');

  expect(fileStore.files.size).toBe(0);
});
