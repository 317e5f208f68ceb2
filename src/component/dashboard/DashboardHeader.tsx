import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { formatDate, formatNearDate } from '../../domain/date/formatDate';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectStateCounts } from '../../store/dashboard/dashboardSelectors';
import { selectActiveHolders, selectActiveRows, selectCurrentDate } from '../../store/selectors';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';
import { useAppSelector } from '../hook/storeHooks';

/** In points at the default font size. */
const MIN_WIDTH_FOR_LONG_DATE = 380;

interface Props {
  onSearch(): void;
  onAddCredential(): void;
}

function getTitle(rows: readonly CredentialRow[], readyCount: number): string {
  if (rows.length === 0) return 'Dashboard';
  if (rows.length === readyCount) return 'All ready';
  return `${formatCount(rows.length - readyCount, 'needs', 'need')} attention`;
}

export function DashboardHeader({ onSearch, onAddCredential }: Props): ReactElement {
  const rows = useAppSelector(selectActiveRows);
  const { ready: readyCount } = useAppSelector(selectStateCounts);
  const currentDate = useAppSelector(selectCurrentDate);
  const holderCount = useAppSelector(selectActiveHolders).length;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LONG_DATE;
  const nextExpiryDate = rows.length === readyCount ? rows[0]?.currentPeriod?.expiryDate : null;
  return (
    <TabHeader
      title={getTitle(rows, readyCount)}
      subtitle={joinDetails(
        nextExpiryDate
          ? `Next expiry ${formatNearDate(nextExpiryDate, currentDate)}`
          : formatDate(currentDate, isNarrow ? 'weekdayMonthDay' : 'longWeekdayMonthDay'),
        holderCount > 1 && formatCount(holderCount, 'holder'),
      )}
      actions={
        <>
          <IconButton icon={Search} label="Search and filter" onPress={onSearch} />
          <IconButton
            icon={Plus}
            label="Add credential"
            variant="primary"
            onPress={onAddCredential}
          />
        </>
      }
    />
  );
}
