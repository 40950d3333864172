import { useTranslation } from 'react-i18next';

import type { CitationSave } from '../../../domain/changes/citationChanges';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import type { CitationFormValues } from '../../../domain/forms/citationForm';
import { requireValue } from '../../../domain/forms/fieldRules';
import {
  computeEnteredDeadline,
  listChangedInspectionGroups,
  listConflictingItems,
  type SharedFieldGroup,
  shouldConfirmReceivedDate,
} from '../../../domain/forms/sharedFields';
import { getEarliestDeadlineCitation } from '../../../domain/inspection';
import { useRecords, useToday } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import type { DialogChoice } from '../../../state/dialogStore';

type ConflictResolution = Pick<CitationSave, 'values' | 'joinedIds'>;

interface QuestionContext {
  initialValues: CitationFormValues;
  /** The other items of the inspection that the editor opened on. */
  siblingIds: readonly string[];
  isNew: boolean;
  /** Called when the user says that the default received date is wrong. */
  onReceivedDateRejected: () => void;
}

/**
 * Returns a function that asks what a save needs to know to keep one right deadline per inspection. It resolves to
 * null when the user goes back to the form.
 */
export function useSaveQuestions(
  context: QuestionContext,
): (values: CitationFormValues) => Promise<CitationSave | null> {
  const { initialValues, siblingIds, isNew, onReceivedDateRejected } = context;
  const { t } = useTranslation();
  const { askChoice, askConfirmation } = useFeedback();
  const records = useRecords();
  const today = useToday();
  const itemCount = siblingIds.length + 1;

  /** The primary choice is always the earlier of the two deadlines. */
  async function resolveConflict(values: CitationFormValues): Promise<ConflictResolution | null> {
    const items = listConflictingItems(records, values, [values.id, ...siblingIds]);
    if (items.length === 0) return { values };
    const { receivedOn, issuingAuthority, contestDeadlineOverride, contestDeadline } =
      getEarliestDeadlineCitation(items);
    const enteredDeadline = computeEnteredDeadline(values);
    const isEnteredEarlier = enteredDeadline < contestDeadline;
    const adoptedFields = {
      receivedOn,
      issuingAuthority,
      contestDeadlineOverride,
      isReceivedOnConfirmed: true,
    };
    const choices: DialogChoice<ConflictResolution>[] = [
      {
        value: { values: { ...values, ...adoptedFields } },
        label: t('citations.confirmConflict.useForItem', { date: formatWeekdayDate(contestDeadline, today) }),
        variant: isEnteredEarlier ? 'outline' : 'primary',
      },
      { value: { values }, label: t('citations.confirmConflict.keep'), variant: 'outline' },
    ];
    if (isEnteredEarlier) {
      choices.unshift({
        value: { values, joinedIds: items.map(({ citation }) => citation.id) },
        label: t('citations.confirmConflict.useForAll', { date: formatWeekdayDate(enteredDeadline, today) }),
        variant: 'primary',
      });
    }
    return askChoice({
      title: t('citations.confirmConflict.title'),
      message: t('citations.confirmConflict.message', {
        receivedOn: formatWeekdayDate(receivedOn, today),
        deadline: formatWeekdayDate(contestDeadline, today),
      }),
      choices,
      cancelLabel: t('common.cancel'),
    });
  }

  async function confirmReceivedDate(values: CitationFormValues): Promise<boolean> {
    if (!shouldConfirmReceivedDate(values)) return true;
    const date = formatWeekdayDate(requireValue(values.receivedOn, 'receivedOn'), today);
    return askConfirmation({
      title:
        values.receivedOn === today
          ? t('citations.confirmReceived.todayTitle')
          : t('citations.confirmReceived.title', { date }),
      message: t('citations.confirmReceived.message', {
        issuedOn: formatWeekdayDate(requireValue(values.issuedOn, 'issuedOn'), today),
      }),
      confirmLabel: t('citations.confirmReceived.confirm'),
      cancelLabel: t('citations.confirmReceived.cancel'),
    });
  }

  /** Resolves to those of `groups` that the siblings should receive. */
  async function askSharedGroups(
    groups: SharedFieldGroup[],
    title: string,
    message: string,
  ): Promise<SharedFieldGroup[] | null> {
    if (groups.length === 0 || siblingIds.length === 0) return [];
    return askChoice({
      title,
      message,
      choices: [
        { value: groups, label: t('citations.confirmShared.all'), variant: 'primary' },
        { value: [], label: t('citations.confirmShared.one'), variant: 'outline' },
      ],
      cancelLabel: t('common.cancel'),
    });
  }

  return async (enteredValues) => {
    const resolution = await resolveConflict(enteredValues);
    if (resolution === null) return null;
    const { values } = resolution;
    if (!(await confirmReceivedDate(values))) {
      onReceivedDateRejected();
      return null;
    }

    const inspectionGroups = await askSharedGroups(
      listChangedInspectionGroups(values, initialValues),
      t('citations.confirmShared.title', { count: itemCount }),
      t('citations.confirmShared.detailsMessage'),
    );
    if (inspectionGroups === null) return null;

    const statusGroups = await askSharedGroups(
      !isNew && values.contestStatus !== initialValues.contestStatus ? ['status'] : [],
      t('citations.confirmShared.statusTitle', {
        count: itemCount,
        status: t(`contestStatus.${values.contestStatus}`),
      }),
      t('citations.confirmShared.statusMessage'),
    );
    return (
      statusGroups && { ...resolution, siblingIds, sharedGroups: [...inspectionGroups, ...statusGroups] }
    );
  };
}
