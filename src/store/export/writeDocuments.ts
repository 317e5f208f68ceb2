import { listEvidenceFileNames } from '../../api/filePaths';
import { toLocalMinute, toTimeOfDay } from '../../domain/date/localTime';
import { buildCalendarFile } from '../../domain/export/calendarFile';
import { buildCsvRegister } from '../../domain/export/csvRegister';
import { buildReportHtml } from '../../domain/export/report/buildReportHtml';
import { getPaperSize } from '../../domain/export/report/paperSize';
import type { ExportJob } from './exportJob';

export async function writePdfReport(
  { content, services, reportProgress }: ExportJob,
  outputPath: string,
): Promise<void> {
  const storedNames = await listEvidenceFileNames(services.fileStore);
  const { clock, pdfRenderer } = services;
  const paperSize = getPaperSize(new Intl.DateTimeFormat().resolvedOptions().locale);
  const time = toTimeOfDay(toLocalMinute(clock.getNow(), clock.getUtcOffsetMinutes));
  const html = await buildReportHtml(
    content,
    { paperSize, time, timeZoneName: clock.getTimeZoneName(), storedNames },
    (fraction) => reportProgress('preparing', fraction),
  );
  await reportProgress('printing', null);
  await pdfRenderer.renderPdf({ html, ...paperSize, outputPath });
}

export async function writeCsvRegister(
  { content, services, reportProgress }: ExportJob,
  outputPath: string,
): Promise<void> {
  const text = await buildCsvRegister(content, (fraction) => reportProgress('preparing', fraction));
  await services.fileStore.writeText(outputPath, text);
}

export async function writeCalendarFile(
  { content, services, reportProgress }: ExportJob,
  outputPath: string,
): Promise<void> {
  const text = await buildCalendarFile(content, services.clock.getNow(), (fraction) =>
    reportProgress('preparing', fraction),
  );
  await services.fileStore.writeText(outputPath, text);
}
