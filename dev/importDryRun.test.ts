import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const directory = mkdtempSync(path.join(tmpdir(), 'lanyard-dry-run-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runDryRun(text: string, ...options: string[]) {
  writeFileSync(path.join(directory, 'crew.csv'), text);
  const npmArguments = ['--prefix', PROJECT_ROOT, 'run', '--silent', 'import:dry-run', '--'];
  return spawnSync('npm', [...npmArguments, 'crew.csv', ...options], {
    cwd: directory,
    encoding: 'utf8',
  });
}

test('prints the rows, errors and questions of a file at a relative path', () => {
  const options = ['--date-order', 'dmy', '--holder', 'Dana', '--title', 'Taxi'];
  const { stdout } = runDryRun('Number,Expiry\n00123,03/04/2027\n00124,TBD', ...options);
  expect(JSON.parse(stdout)).toEqual({
    rows: [
      {
        holder: 'Dana',
        title: 'Taxi',
        issuer: null,
        identifier: '00123',
        issueDate: null,
        expiryDate: '2027-04-03',
      },
    ],
    errors: [{ rowNumber: 3, message: '“TBD” is not a date' }],
    questions: [],
  });
});

test('exits with 1 and the cause when the file is refused', () => {
  expect(runDryRun('')).toMatchObject({ status: 1, stdout: '', stderr: 'This file is empty.\n' });
});
