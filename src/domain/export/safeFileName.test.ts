import fc from 'fast-check';
import { toSafeFileName } from './safeFileName';

test.each([
  ['Dana Ruiz', 'Dana Ruiz'],
  ['电气工程师 🦺', '电气工程师 🦺'],
  ['../../etc/passwd', 'etc passwd'],
  ['a<b>:"c"|d?*\\e#f%20', 'a b c d e f 20'],
  ['Two\r\nlines', 'Two lines'],
  ['photo\u202egpj.exe', 'photo gpj.exe'],
  ['Harbor Inc. ', 'Harbor Inc'],
  ['NUL', 'NUL_'],
  ['..', 'Untitled'],
])('%j becomes %j', (text, expected) => {
  expect(toSafeFileName(text)).toBe(expected);
});

test('any text gives one visible path segment of at most 200 bytes', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    (text) => {
      const name = toSafeFileName(text);
      expect(name).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
    },
  );
  fc.assert(property, { seed: 1 });
});
