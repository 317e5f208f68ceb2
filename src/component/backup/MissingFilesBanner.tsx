import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import { Banner } from '../common/Banner';

interface Props {
  fileCount: number;
  location: 'backup' | 'device';
  message: string;
}

export function MissingFilesBanner({ fileCount, location, message }: Props): ReactNode {
  if (fileCount === 0) return null;
  const subject = formatCount(fileCount, 'evidence file is', 'evidence files are');
  const title = `${subject} not ${location === 'backup' ? 'in this backup' : 'on this device'}`;
  return <Banner tone="expiring" icon={TriangleAlert} title={title} message={message} />;
}
