import type { CredentialRow } from '../../credential/credentialRow';
import type { CredentialState } from '../../credential/credentialState';
import { describeFutureStart } from '../../credential/describeRow';
import { CATEGORY_LABELS } from '../../credential/labels';
import { formatDate } from '../../date/formatDate';
import { isFromBeforeRenewal, listCurrentEvidence } from '../../evidence/evidenceGroups';
import { getFileKindLabel } from '../../evidence/fileTypes';
import type { Evidence } from '../../record/types';
import { joinDetails } from '../../text/joinDetails';
import { cacheByText } from '../../text/cacheByText';
import type { ExportContent } from '../exportContent';
import type { TextStyleName } from './reportLayout';

export interface Paragraph {
  style: TextStyleName;
  text: string;
}

export interface ReportRow {
  credential: Paragraph[];
  number: Paragraph[];
  expires: Paragraph[];
  state: CredentialState;
  /** The paragraphs of each piece of evidence. */
  evidence: Paragraph[][];
}

const EMPTY_CELL = '—';

function toParagraphs(style: TextStyleName, text: string | null | undefined | false): Paragraph[] {
  return text ? [{ style, text }] : [];
}

/** Returns a function that gives the text of a row. `storedNames` are the evidence files that exist. */
export function createRowFormatter(
  content: ExportContent,
  storedNames: ReadonlySet<string>,
): (row: CredentialRow) => ReportRow {
  const asOfDate = content.forecastDate ?? content.currentDate;
  const formatCachedDate = cacheByText(formatDate);

  function describeExpiry({ currentPeriod, state }: CredentialRow): Paragraph[] {
    if (currentPeriod === null) return toParagraphs('body', 'Not added');
    const { expiryDate } = currentPeriod;
    const isMissingAndExpired = state === 'missing' && expiryDate !== null && expiryDate < asOfDate;
    return toParagraphs('body', expiryDate ? formatCachedDate(expiryDate) : 'No expiry').concat(
      toParagraphs('warning', isMissingAndExpired && 'Expired'),
      toParagraphs('warning', describeFutureStart(currentPeriod, asOfDate)),
    );
  }

  function summarizeEvidence({ file, seenOn, version }: Evidence): string {
    if (file) return `${getFileKindLabel(file.mimeType)}, version ${version}`;
    return seenOn ? `Original seen ${formatCachedDate(seenOn)}` : `Details, version ${version}`;
  }

  function describeEvidence(evidence: Evidence, row: CredentialRow): Paragraph[] {
    const { file, label, reference } = evidence;
    const details = joinDetails(
      label && content.redact(label, row.holder.id),
      reference && `Ref. ${content.formatIdentifier(content.redact(reference, row.holder.id))}`,
      !content.isMasked && file?.fileName,
    );
    const isFileMissing = file !== null && !storedNames.has(file.relativePath);
    const isOutdated = isFromBeforeRenewal(evidence, row.periods);
    return toParagraphs('body', summarizeEvidence(evidence)).concat(
      toParagraphs('caption', details),
      toParagraphs('warning', isOutdated && 'From before this renewal'),
      toParagraphs('warning', isFileMissing && 'File missing'),
    );
  }

  function describeAllEvidence(row: CredentialRow): Paragraph[][] {
    if (row.evidence.length > 0) {
      return listCurrentEvidence(row.evidence).map((item) => describeEvidence(item, row));
    }
    const isRequired = row.requirement?.evidenceRequired;
    return [toParagraphs('body', isRequired ? 'Required, none added' : EMPTY_CELL)];
  }

  return (row) => {
    const { title, category, issuer, identifier, holderId } = row.credential;
    const redactedIssuer = issuer && content.redact(issuer, holderId);
    return {
      credential: [
        { style: 'title', text: content.redact(title, holderId) },
        { style: 'caption', text: joinDetails(CATEGORY_LABELS[category], redactedIssuer) },
      ],
      number: toParagraphs('body', identifier ? content.formatIdentifier(identifier) : EMPTY_CELL),
      expires: describeExpiry(row),
      state: row.state,
      evidence: describeAllEvidence(row),
    };
  };
}
