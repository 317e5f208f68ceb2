import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { getEvidenceTitle } from '../../domain/evidence/describeEvidence';
import { isFromBeforeRenewal, listGroupVersions } from '../../domain/evidence/evidenceGroups';
import type { Evidence } from '../../domain/record/types';
import { joinDetails } from '../../domain/text/joinDetails';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ModalPage } from '../common/ModalPage';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useIdentifierReveal } from '../hook/useIdentifierReveal';
import { createRedactor } from './createRedactor';
import { DeleteVersionButton } from './DeleteVersionButton';
import { EvidenceDetailsList } from './EvidenceDetailsList';
import { EvidenceHistory } from './EvidenceHistory';
import { FilePreview } from './FilePreview';
import { useEvidenceFileActions } from './useEvidenceFileActions';
import { useIsFileMissing } from './useIsFileMissing';

interface Props {
  row: CredentialRow;
  evidence: Evidence;
  onReplace(): void;
  onOpenVersion(version: number): void;
  onClose(): void;
}

function hasMaskedText(row: CredentialRow, { label, file, note, reference }: Evidence): boolean {
  const redactText = createRedactor(row);
  const texts = [row.credential.title, label, file?.fileName, note];
  return reference !== null || texts.some((text) => text && redactText(text) !== text);
}

export function EvidenceVersionPage({
  row,
  evidence,
  onReplace,
  onOpenVersion,
  onClose,
}: Props): ReactElement {
  const { isRevealed, setIsRevealed } = useIdentifierReveal();
  const { openFile, shareFile } = useEvidenceFileActions(row, evidence);
  const isFileMissing = useIsFileMissing(evidence.file);
  const availableFile = isFileMissing ? null : evidence.file;
  const redactText = createRedactor(row, isRevealed);
  const [current, ...earlierVersions] = listGroupVersions(row.evidence, evidence.groupId);
  const isCurrent = evidence === current;
  const title = getEvidenceTitle(evidence);

  const actions = (
    <>
      {hasMaskedText(row, evidence) && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide numbers' : 'Show numbers'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      <DeleteVersionButton
        row={row}
        evidence={evidence}
        onDeleted={() => (!isCurrent || earlierVersions.length === 0) && onClose()}
      />
    </>
  );
  const footer = (availableFile || isCurrent) && (
    <View style={styles.buttons}>
      {availableFile && (
        <Button label="Share" icon={Share} onPress={shareFile} style={styles.button} />
      )}
      {isCurrent && (
        <Button
          variant={availableFile ? 'secondary' : 'primary'}
          label="Replace"
          icon={RefreshCw}
          onPress={onReplace}
          style={styles.button}
        />
      )}
    </View>
  );

  return (
    <ModalPage
      accessibilityLabel={isCurrent ? 'Evidence' : `Evidence version ${evidence.version}`}
      onClose={onClose}
      actions={actions}
      footer={footer}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {redactText(title)}
        </Text>
        <Text tone="secondary">
          {joinDetails(redactText(row.credential.title), row.holder.name)}
        </Text>
        <View style={styles.badges}>
          <Badge
            tone={isCurrent ? 'accent' : 'neutral'}
            label={joinDetails(`Version ${evidence.version}`, isCurrent ? 'Current' : 'Replaced')}
          />
          {isCurrent && isFromBeforeRenewal(evidence, row.periods) && (
            <Badge tone="expiring" icon={History} label="From before this renewal" />
          )}
        </View>
      </View>
      {isFileMissing && (
        <Banner
          tone="expired"
          icon={FileX}
          title="File missing"
          message={
            isCurrent
              ? 'The file is no longer on this device. Replace it with a new copy.'
              : 'The file of this version is no longer on this device.'
          }
        />
      )}
      {availableFile && (
        <FilePreview
          file={availableFile}
          viewerTitle={createRedactor(row)(title)}
          onOpenInSystemViewer={openFile}
        />
      )}
      <EvidenceDetailsList evidence={evidence} isRevealed={isRevealed} redactText={redactText} />
      {isCurrent && earlierVersions.length > 0 && (
        <EvidenceHistory earlierVersions={earlierVersions} onOpenVersion={onOpenVersion} />
      )}
    </ModalPage>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
