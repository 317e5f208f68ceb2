import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { Banner } from './Banner';

interface Props {
  subject: string;
  onUnarchive(): void;
}

export function ArchivedBanner({ subject, onUnarchive }: Props): ReactElement {
  return (
    <Banner
      tone="accent"
      icon={Archive}
      title={`${subject} is archived`}
      message="Archived records get no reminders and are left out of the counts."
      actionLabel="Unarchive"
      onAction={onUnarchive}
    />
  );
}
