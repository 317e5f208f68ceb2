import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GroupedRow } from '../common/GroupedRow';
import { ListGroup } from '../common/ListGroup';
import { Sheet } from '../common/Sheet';
import { spacing } from '../common/theme';

/** Up to this many rows, the sheet is only as tall as they are. */
const MAX_PLAIN_ROW_COUNT = 5;

interface Props<Item> {
  title: string;
  subtitle: string;
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  footer?: ReactNode;
  onClose(): void;
}

export function ListSheet<Item>({ items, renderRow, ...sheetProps }: Props<Item>): ReactElement {
  if (items.length <= MAX_PLAIN_ROW_COUNT) {
    return (
      <Sheet {...sheetProps}>
        <ListGroup>
          {items.map((item, index) => (
            <Fragment key={index}>{renderRow(item)}</Fragment>
          ))}
        </ListGroup>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <FlashList
        data={items}
        tabIndex={0}
        contentContainerStyle={styles.listContent}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ listContent: { paddingBottom: spacing.lg } });
