import { screen } from '@testing-library/react-native';
import {
  addDocument,
  chooseDocument,
  openCredentialDetail,
} from '../../../test/support/evidenceActions';
import { listTemporaryPaths } from '../../../test/support/evidenceFiles';
import { press } from '../../../test/support/userActions';

async function openRenewalSheet(...fileNames: string[]) {
  const { services } = await openCredentialDetail({ issueDate: '2026-01-30' });
  for (const fileName of fileNames) await addDocument(services, fileName);
  services.clock.advanceDays(1);
  await press('Record renewal');
  return services;
}

describe('evidence in the renewal sheet', () => {
  it('becomes the next version in the same save', async () => {
    const services = await openRenewalSheet('old.pdf');
    await press(/Optional · becomes version 2/);
    await chooseDocument(services, 'new.pdf');
    await press('Save renewal');

    expect(screen.getByRole('button', { name: 'new.pdf' })).toHaveTextContent(/Version 2/);
    expect(listTemporaryPaths(services)).toEqual([]);
  });

  it('replaces the chosen one of several files, and flags the other', async () => {
    const services = await openRenewalSheet('front.pdf', 'back.pdf');
    await press(/^Add the new evidence/);
    await press('back.pdf');
    await chooseDocument(services, 'new.pdf');
    await press('Save renewal');

    expect(screen.getByRole('button', { name: /From before this renewal/ })).toHaveTextContent(
      /^front\.pdf/,
    );
  });

  it('deletes the pick when it is removed', async () => {
    const services = await openRenewalSheet();
    await press(/^Add the new evidence/);
    await chooseDocument(services, 'new.pdf');
    await press('Remove the new evidence');

    expect(listTemporaryPaths(services)).toEqual([]);
  });
});
