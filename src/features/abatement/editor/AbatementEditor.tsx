import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/form/FormScreen';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/SurfaceCard';
import {
  type AbatementFormValues,
  createAbatementFormSchema,
  toAbatementInput,
} from '../../../domain/forms/abatementForm';
import { MAX_LENGTHS } from '../../../domain/model';
import { goBack } from '../../../hooks/navigation';
import { useAppState, useRecords, useToday } from '../../../hooks/useAppState';
import { useEditor } from '../../../hooks/useEditor';
import { useFeedback } from '../../../hooks/useFeedback';
import { CertificationSection } from './CertificationSection';
import { CitationField } from './CitationField';
import { CorrectionPhotos } from './CorrectionPhotos';
import { DatesSection } from './DatesSection';
import { ReinspectionSection } from './ReinspectionSection';

interface AbatementEditorProps {
  isNew: boolean;
  /** The editor's own route, which identifies its draft. */
  route: string;
  initialValues: AbatementFormValues;
}

export function AbatementEditor({ isNew, route, initialValues }: AbatementEditorProps): ReactElement {
  const { abatements } = useAppState();
  const { askConfirmation, showToast } = useFeedback();
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const editor = useEditor({
    schema: useMemo(() => createAbatementFormSchema(records, today, t), [records, t, today]),
    initialValues,
    draft: {
      route,
      kind: 'abatement',
      citationId: initialValues.citationId,
      pinnedFields: ['id', 'citationId', 'photos'],
      listPhotoFileNames: ({ photos }) => photos.map(({ fileName }) => fileName),
    },
  });
  const { form } = editor;
  const citationId = useWatch({ control: form.control, name: 'citationId' });
  const citation = citationId === null ? undefined : records.citationRecords.get(citationId)?.citation;

  function saveAbatement(): void {
    editor.submit((values) => ({
      write: () => abatements.saveAbatement(toAbatementInput(values, records), route),
      exit: goBack,
    }));
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('abatement.confirmDelete.title'),
      message: t('abatement.confirmDelete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await editor.submitDeletion({
      write: () => abatements.deleteAbatement(initialValues.id, route),
      exit() {
        showToast({ kind: 'success', text: t('abatement.deleted') });
        goBack();
      },
    });
  }

  return (
    <FormScreen
      title={t(isNew ? 'abatement.editor.newTitle' : 'abatement.editor.editTitle')}
      editor={editor}
      onSave={saveAbatement}
    >
      <FormSection title={t('abatement.editor.correctionSection')}>
        <CitationField control={form.control} citation={citation} />
        <TextField
          control={form.control}
          name="action"
          label={t('abatement.editor.action')}
          placeholder={t('abatement.editor.actionPlaceholder')}
          maxLength={MAX_LENGTHS.action}
          multiline
        />
      </FormSection>
      <DatesSection form={form} citation={citation} />
      <FormSection title={t('abatement.editor.proofSection')}>
        <TextField
          control={form.control}
          name="proof"
          label={t('abatement.editor.proof')}
          placeholder={t('abatement.editor.proofPlaceholder')}
          maxLength={MAX_LENGTHS.proof}
          isOptional
          multiline
        />
      </FormSection>
      <CorrectionPhotos editor={editor} draftRoute={route} />
      <CertificationSection control={form.control} citation={citation} />
      <ReinspectionSection form={form} />
      {!isNew && (
        <RowGroup>
          <ListRow
            isDestructive
            icon={Trash}
            title={t('abatement.editor.delete')}
            onPress={() => void confirmDelete()}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
