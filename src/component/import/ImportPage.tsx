import type { ReactElement, ReactNode } from 'react';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';

interface Props {
  onBack(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame that every step of the import shares. */
export function ImportPage({ onBack, footer, children }: Props): ReactElement {
  return (
    <Screen header={<NavigationBar title="Import a spreadsheet" onBack={onBack} />} footer={footer}>
      {children}
    </Screen>
  );
}
