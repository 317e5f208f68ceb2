import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from './Banner';

export function ErrorBanner({ message }: { message: string | null }): ReactElement | null {
  return message ? <Banner tone="expired" icon={TriangleAlert} message={message} /> : null;
}
