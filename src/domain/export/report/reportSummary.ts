import { countStates, type StateCounts } from '../../credential/credentialState';
import { formatDate, formatTime } from '../../date/formatDate';
import type { TimeOfDay } from '../../date/types';
import { DISCLAIMER } from '../../disclaimer';
import { formatCount } from '../../text/formatCount';
import { joinDetails } from '../../text/joinDetails';
import type { ExportContent, ExportedHolder } from '../exportContent';

/** The text around the tables. */
export interface ReportSummary {
  title: string;
  subtitles: string[];
  stateCounts: StateCounts;
  footerLines: string[];
}

export interface GenerationTime {
  time: TimeOfDay;
  timeZoneName: string;
}

function describeArchived({ holders, omittedArchivedHolderCount }: ExportContent): string {
  const credentialCount = holders.reduce((sum, holder) => sum + holder.archivedCredentialCount, 0);
  const omissions = [
    omittedArchivedHolderCount > 0 && formatCount(omittedArchivedHolderCount, 'archived holder'),
    credentialCount > 0 && formatCount(credentialCount, 'archived credential'),
  ].filter(Boolean);
  if (omissions.length > 0) return `Not shown: ${omissions.join(' and ')}.`;
  const hasArchivedHolder = holders.some((holder) => holder.isArchived);
  return hasArchivedHolder ? 'Archived holders are marked.' : 'Nothing is archived.';
}

export function describeHolder(holder: ExportedHolder): string {
  const { roleLabel, template, isArchived, archivedCredentialCount } = holder;
  return joinDetails(
    isArchived && 'Archived holder',
    roleLabel,
    template && `${template.name}, version ${template.version}`,
    archivedCredentialCount > 0 && `${formatCount(archivedCredentialCount, 'credential')} archived`,
  );
}

export function buildReportSummary(
  content: ExportContent,
  { time, timeZoneName }: GenerationTime,
): ReportSummary {
  const { currentDate, forecastDate } = content;
  const subtitle = joinDetails(
    `As of ${formatDate(forecastDate ?? currentDate, 'long')}`,
    formatCount(content.holders.length, 'holder'),
    content.isMasked ? 'Numbers masked' : 'Full numbers',
  );
  const forecastNotes = forecastDate
    ? [`Forecast for ${formatDate(forecastDate)}, if nothing is renewed or added before then.`]
    : [];
  const generationNote = [
    `Generated ${formatDate(currentDate)}, ${formatTime(time)} (${timeZoneName}).`,
    `Expiring means within ${content.expiringWindowDays} days.`,
    describeArchived(content),
  ].join(' ');
  return {
    title: forecastDate ? 'Readiness forecast' : 'Readiness report',
    subtitles: [subtitle, ...forecastNotes],
    stateCounts: countStates(content.credentials.map(({ row }) => row)),
    footerLines: [...forecastNotes, generationNote, DISCLAIMER],
  };
}
