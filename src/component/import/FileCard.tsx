import SheetIcon from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import type { ImportPreview } from '../../domain/import/buildPreview';
import { isFilledCell, isFilledRow } from '../../domain/import/cellText';
import { MAX_HEADER_ROW_COUNT, NO_HEADER_ROW } from '../../domain/import/findHeaderRow';
import type { ImportChoices, Worksheet } from '../../domain/import/types';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { describeCells } from './importText';

interface Props {
  fileName: string;
  worksheets: readonly Worksheet[];
  preview: ImportPreview;
  /** Replaces every choice, since the others describe the previous columns. */
  onRestart(choices: Pick<ImportChoices, 'sheetIndex' | 'headerRowIndex'>): void;
}

export function FileCard({ fileName, worksheets, preview, onRestart }: Props): ReactElement {
  const { selectOption } = useOverlay();
  const { sheetIndex, headerRowIndex, filledRowCount, holderCount } = preview;
  const worksheet = worksheets[sheetIndex];

  async function chooseSheet(): Promise<void> {
    const index = await selectOption({
      title: 'Sheet',
      subtitle: 'One sheet is imported at a time.',
      selectedValue: sheetIndex,
      options: worksheets.map(({ name, rows, isHidden }, value) => ({
        value,
        label: name,
        description: joinDetails(formatCount(rows.length, 'row'), isHidden && 'Hidden'),
      })),
    });
    if (index !== undefined && index !== sheetIndex) onRestart({ sheetIndex: index });
  }

  async function chooseHeaderRow(): Promise<void> {
    const rowOptions = (worksheet?.rows ?? [])
      .slice(0, MAX_HEADER_ROW_COUNT)
      .flatMap((cells, value) =>
        isFilledRow(cells)
          ? [
              {
                value,
                label: `Row ${value + 1}`,
                description: describeCells(cells.filter(isFilledCell)),
              },
            ]
          : [],
      );
    const index = await selectOption({
      title: 'Header row',
      subtitle: 'Choose the row that names the columns.',
      selectedValue: headerRowIndex,
      options: [{ value: NO_HEADER_ROW, label: 'No header row' }, ...rowOptions],
    });
    if (index !== undefined && index !== headerRowIndex) {
      onRestart({ sheetIndex, headerRowIndex: index });
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={SheetIcon}
        title={fileName}
        subtitle={joinDetails(
          formatCount(filledRowCount, 'row'),
          holderCount > 0 && formatCount(holderCount, 'holder'),
        )}
      />
      {worksheets.length > 1 && (
        <ListRow title="Sheet" value={worksheet?.name} onPress={chooseSheet} />
      )}
      <ListRow
        title="Header row"
        value={headerRowIndex === NO_HEADER_ROW ? 'None' : `Row ${headerRowIndex + 1}`}
        onPress={chooseHeaderRow}
      />
    </ListGroup>
  );
}
