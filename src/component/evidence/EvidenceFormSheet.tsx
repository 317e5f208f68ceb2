import { joiResolver } from '@hookform/resolvers/joi';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { describeFile, getFileTitle } from '../../domain/evidence/describeEvidence';
import { getNextVersion, listGroupVersions } from '../../domain/evidence/evidenceGroups';
import {
  createEvidenceSchema,
  toEvidenceDetails,
  type EvidenceFormValues,
} from '../../domain/evidence/evidenceSchema';
import { saveEvidence } from '../../store/evidence/evidenceActions';
import type { FileSource, PendingFile } from '../../store/evidence/pickEvidenceFile';
import { selectCredentialRow, selectCurrentDate } from '../../store/selectors';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/toast/useToast';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useFormAction } from '../hook/useAction';
import { createRedactor } from './createRedactor';
import { EvidenceFields } from './EvidenceFields';
import { EvidenceSourceList } from './EvidenceSourceList';
import { PICK_FAILED_MESSAGE } from './fileSources';
import { FileThumbnail } from './FileThumbnail';
import { useEvidencePicker } from './useEvidencePicker';

interface Props {
  credentialId: string;
  /** The group to replace. Without it, the evidence starts a new group. */
  groupId?: string;
  onClose(): void;
}

const EMPTY_VALUES: EvidenceFormValues = { label: '', reference: '', note: '', seenOn: null };

export function EvidenceFormSheet({ credentialId, groupId, onClose }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const row = useAppSelector((state) => selectCredentialRow(state, credentialId));
  const currentDate = useAppSelector(selectCurrentDate);
  const [step, setStep] = useState<'source' | 'fields'>('source');
  const [lastSource, setLastSource] = useState<FileSource | null>(null);
  const [file, setFile] = useState<PendingFile | null>(null);
  const pickFile = useEvidencePicker(file);
  const { runAction, isPending, errorMessage } = useFormAction();
  // An error belongs to the step that caused it.
  const [actionStep, setActionStep] = useState(step);
  const form = useForm<EvidenceFormValues>({
    defaultValues: EMPTY_VALUES,
    resolver: joiResolver(createEvidenceSchema(currentDate)),
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty || file !== null);

  if (!row) return null;
  const redactText = createRedactor(row);
  const [replaced] = groupId ? listGroupVersions(row.evidence, groupId) : [];
  const nextVersion = getNextVersion(replaced);

  function showFields(selectedFile: PendingFile | null): void {
    setFile(selectedFile);
    setStep('fields');
  }

  function selectFileSource(source: FileSource): void {
    setLastSource(source);
    setActionStep('source');
    void runAction(async () => {
      const pickedFile = await pickFile(source);
      if (pickedFile) showFields(pickedFile);
    }, PICK_FAILED_MESSAGE);
  }

  const submitForm = form.handleSubmit((values) => {
    setActionStep('fields');
    return runAction(async () => {
      const pending = { ...toEvidenceDetails(values), groupId: groupId ?? null, file };
      await dispatch(saveEvidence(credentialId, pending));
      showToast({ message: replaced ? `Saved as version ${nextVersion}` : 'Evidence added' });
      allowLeave();
      onClose();
    });
  });

  const errorBanner = <ErrorBanner message={actionStep === step ? errorMessage : null} />;
  return (
    <Sheet
      title={replaced ? 'Replace evidence' : 'Add evidence'}
      subtitle={
        replaced ? `Version ${replaced.version} is kept.` : redactText(row.credential.title)
      }
      onClose={onClose}
      footer={
        step === 'fields' && (
          <>
            {errorBanner}
            <Button label="Save evidence" isLoading={isPending} onPress={submitForm} />
          </>
        )
      }
    >
      {step === 'source' ? (
        <>
          {errorBanner}
          <EvidenceSourceList
            pendingSource={isPending ? lastSource : null}
            onSelectFileSource={selectFileSource}
            onSelectNoFile={() => showFields(null)}
          />
          {file && (
            <Button
              variant="text"
              label="Keep the chosen file"
              disabled={isPending}
              onPress={() => setStep('fields')}
            />
          )}
        </>
      ) : (
        <>
          <ListGroup>
            <ListRow
              leading={file && <FileThumbnail path={file.path} mimeType={file.mimeType} />}
              icon={file ? undefined : FileCheck}
              title={file ? redactText(getFileTitle(file)) : 'No file'}
              subtitle={file ? describeFile(file) : 'Give a reference, date or note'}
              value="Change"
              hasChevron={false}
              disabled={isPending}
              onPress={() => setStep('source')}
            />
          </ListGroup>
          <EvidenceFields
            form={form}
            labelPlaceholder={
              replaced?.label ? redactText(replaced.label) : 'For example, Front of card'
            }
            currentDate={currentDate}
          />
        </>
      )}
    </Sheet>
  );
}
