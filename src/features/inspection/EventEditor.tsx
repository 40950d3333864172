import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/SurfaceCard';
import { isAppointment } from '../../domain/caseEvents';
import { type CaseEventFormValues, createCaseEventFormSchema } from '../../domain/forms/caseEventForm';
import { getEarliestDeadlineCitation } from '../../domain/inspection';
import { CASE_EVENT_TYPES, type CitationRecord, CONTEST_SCOPES, MAX_LENGTHS } from '../../domain/model';
import { goBack } from '../../hooks/navigation';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useEditor } from '../../hooks/useEditor';
import { useFeedback } from '../../hooks/useFeedback';
import { EventItemsField } from './EventItemsField';
import { EventNotice } from './EventNotice';

export interface EventEditorProps {
  initialValues: CaseEventFormValues;
  /** The items that the event can concern. Never empty. */
  items: readonly CitationRecord[];
  route: string;
  /** A citation whose deletion makes `route` lead nowhere. */
  citationId: string;
  isNew: boolean;
}

export function EventEditor({
  initialValues,
  items,
  route,
  citationId,
  isNew,
}: EventEditorProps): ReactElement {
  const { citations: actions } = useAppState();
  const { askConfirmation, showToast } = useFeedback();
  const { t } = useTranslation();
  const today = useToday();
  const earliest = getEarliestDeadlineCitation(items);
  const { issuedOn } = earliest;
  const schema = useMemo(() => {
    // A stored event can also name an unreadable citation, which is not among `items`.
    const citationIds = [...items.map(({ citation }) => citation.id), ...initialValues.citationIds];
    return createCaseEventFormSchema({ today, issuedOn }, citationIds, t);
  }, [initialValues, issuedOn, items, t, today]);
  const editor = useEditor({
    schema,
    initialValues,
    draft: { route, kind: 'event', citationId, pinnedFields: isNew ? ['id', 'eventOn'] : [] },
  });
  const { control } = editor.form;
  const type = useWatch({ control, name: 'type' });

  function saveEvent(): void {
    editor.submit((values) => ({ write: () => actions.saveCaseEvent(values, route), exit: goBack }));
  }

  async function deleteEvent(): Promise<void> {
    const isContest = initialValues.type === 'contest_sent';
    const isConfirmed = await askConfirmation({
      title: t('inspection.event.confirmDeleteTitle'),
      message: t(
        isContest ? 'inspection.event.confirmDeleteContestMessage' : 'inspection.event.confirmDeleteMessage',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await editor.submitDeletion({
      write: () => actions.deleteCaseEvent(initialValues.id, route),
      exit() {
        showToast({ kind: 'success', text: t('inspection.event.deleted') });
        goBack();
      },
    });
  }

  return (
    <FormScreen
      title={t(isNew ? 'inspection.event.newTitle' : 'inspection.event.editTitle')}
      editor={editor}
      onSave={saveEvent}
    >
      <FormSection>
        <ChoiceField
          control={control}
          name="type"
          label={t('inspection.event.type')}
          choices={CASE_EVENT_TYPES.map((value) => ({ value, label: t(`caseEventType.${value}`) }))}
        />
        <DateField
          control={control}
          name="eventOn"
          label={t('inspection.event.date')}
          isPastOnly={type !== null && !isAppointment(type)}
        />
        <EventNotice control={control} citation={earliest} />
      </FormSection>
      <FormSection>
        {(items.length > 1 || editor.isDraftRestored) && (
          <EventItemsField control={control} citations={items.map(({ citation }) => citation)} />
        )}
        {type === 'contest_sent' && (
          <ChoiceField
            control={control}
            name="contestScope"
            label={t('inspection.event.scope')}
            choices={CONTEST_SCOPES.map((value) => ({ value, label: t(`contestScope.${value}`) }))}
          />
        )}
        <TextField
          multiline
          isOptional={type !== 'note'}
          control={control}
          name="note"
          label={t('inspection.event.note')}
          placeholder={t(
            type === 'contest_sent'
              ? 'inspection.event.contestNotePlaceholder'
              : 'inspection.event.notePlaceholder',
          )}
          maxLength={MAX_LENGTHS.eventNote}
        />
      </FormSection>
      {!isNew && (
        <RowGroup>
          <ListRow
            isDestructive
            icon={Trash}
            title={t('inspection.event.delete')}
            onPress={() => void deleteEvent()}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
