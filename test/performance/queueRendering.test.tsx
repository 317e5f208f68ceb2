import { generateRecords } from '../../dev/sample/generateRecords';
import * as describeRow from '../../src/domain/credential/describeRow';
import { renderApp, TABLET_SIZE } from '../support/renderApp';
import { press, typeText } from '../support/userActions';

test('saving one credential renders no other row again', async () => {
  // Each render of a row describes its state once.
  const describeStateDetail = jest.spyOn(describeRow, 'describeStateDetail');
  const listRenderedIds = () => describeStateDetail.mock.calls.map(([row]) => row.credential.id);
  const records = generateRecords({ credentialCount: 500, seed: 1 });
  await renderApp({ records, windowSize: TABLET_SIZE });
  const [selectedId, ...otherIds] = new Set(listRenderedIds());
  expect(otherIds).not.toHaveLength(0);
  describeStateDetail.mockClear();

  await press('Edit credential');
  await typeText('Notes', 'Changed');
  await press('Save credential');

  expect(listRenderedIds()).toEqual([selectedId]);
});
