import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { TabHeader } from '../common/TabHeader';
import { useLayout } from '../common/useLayout';

export type HoldersView = 'list' | 'grid';

const VIEW_OPTIONS: { value: HoldersView; label: string }[] = [
  { value: 'list', label: 'List' },
  { value: 'grid', label: 'Grid' },
];

interface Props {
  subtitle: string;
  view: HoldersView;
  onChangeView(view: HoldersView): void;
  onImport(): void;
  onExport(): void;
  onAddHolder(): void;
}

export function HoldersHeader({ subtitle, view, onChangeView, ...props }: Props): ReactElement {
  const isInline = useLayout() !== 'phone' && view === 'grid';
  const viewControl = (
    <SegmentedControl
      label="View"
      options={VIEW_OPTIONS}
      value={view}
      onChange={onChangeView}
      style={isInline && styles.inlineControl}
    />
  );
  return (
    <>
      <TabHeader
        title="Holders"
        subtitle={subtitle}
        actions={
          <>
            {isInline && viewControl}
            <IconButton
              icon={FileSpreadsheet}
              label="Import a spreadsheet"
              onPress={props.onImport}
            />
            <IconButton icon={Share} label="Export" onPress={props.onExport} />
            <IconButton
              icon={Plus}
              label="Add holder"
              variant="primary"
              onPress={props.onAddHolder}
            />
          </>
        }
      />
      {!isInline && viewControl}
    </>
  );
}

const styles = StyleSheet.create({ inlineControl: { minWidth: 180 } });
