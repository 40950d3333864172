import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import type { Draft } from '../domain/model';
import { useAppState } from './useAppState';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraftWriter } from './useDraftWriter';
import { type FieldScroller, useFieldScroller } from './useFieldScroller';
import { useRunChange } from './useRunChange';

interface DraftOptions<Values> extends Pick<Draft, 'route' | 'kind' | 'citationId'> {
  /** A draft holds only changed fields, plus these: defaults that differ between openings, such as a new id. */
  pinnedFields?: readonly (keyof Values & string)[];
  listPhotoFileNames?: (values: Values) => string[];
}

interface EditorOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  /** Read on the first render only. */
  initialValues: Values;
  /** Read on the first render only. Without it the editor keeps no draft. */
  draft?: DraftOptions<Values>;
}

export interface SaveStep {
  /** Writes the change. Pass the draft's route to the action, so that the same commit deletes the draft. */
  write: () => Promise<unknown>;
  /** Leaves the editor after a successful write. */
  exit: () => void;
}

export interface Editor<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  scroller: FieldScroller;
  isDraftRestored: boolean;
  /** Returns the form to `initialValues` once the user has confirmed. */
  startOver: () => void;
  /** Stores the draft, even of an unchanged form, before `task`, during which the system may end the app. */
  runWithStoredDraft: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Validates, then runs the step that `prepare` returns; null cancels. Calls during a save are ignored. */
  submit: (prepare: (values: Values) => SaveStep | null | Promise<SaveStep | null>) => void;
  /** Runs a deletion without validating, and leaves without the discard question. */
  submitDeletion: (step: SaveStep) => Promise<void>;
}

function listChangedFields(values: FieldValues, initialValues: FieldValues): string[] {
  return Object.keys(initialValues).filter(
    (key) => JSON.stringify(values[key]) !== JSON.stringify(initialValues[key]),
  );
}

function buildDraft<Values extends FieldValues>(
  values: Values,
  initialValues: Values,
  { route, kind, citationId, pinnedFields = [], listPhotoFileNames }: DraftOptions<Values>,
): Draft {
  const entries = [...listChangedFields(values, initialValues), ...pinnedFields].map(
    (key) => [key, values[key]] as const,
  );
  return {
    route,
    kind,
    citationId,
    values: Object.fromEntries(entries),
    photoFileNames: listPhotoFileNames?.(values) ?? [],
  };
}

/** A form with the behaviour that every editor shares: drafts, the discard question and a single guarded save. */
export function useEditor<Values extends FieldValues>(options: EditorOptions<Values>): Editor<Values> {
  const { persistence, recordStore } = useAppState();
  const [{ initialValues, draft }] = useState(options);
  const [storedDraft] = useState(() =>
    recordStore.getState().drafts.find(({ route }) => route === draft?.route),
  );
  const [isDraftRestored, setIsDraftRestored] = useState(storedDraft !== undefined);
  const [isDirty, setIsDirty] = useState(isDraftRestored);
  const isBusy = useRef(false);
  const draftWriter = useDraftWriter(draft?.route ?? '');
  const scroller = useFieldScroller();
  const runChange = useRunChange();
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...initialValues, ...storedDraft?.values } as DefaultValues<Values>,
    shouldFocusError: false,
  });

  const { confirmDiscard, allowExit } = useDiscardGuard(isDirty, () => {
    // Prevents a change or a Save during the exit transition from storing the discarded input.
    isBusy.current = true;
    if (draft === undefined) return;
    draftWriter.scheduleDraft(null);
    void draftWriter.flushDraft();
    // A file that cannot be released now is removed by the sweep at the next launch.
    persistence.releasePhotoFiles(draft.listPhotoFileNames?.(form.getValues()) ?? []).catch(() => undefined);
  });

  const updateDraft = useCallback(() => {
    const values = form.getValues();
    const hasChanges = listChangedFields(values, initialValues).length > 0;
    setIsDirty(hasChanges);
    if (draft === undefined || isBusy.current) return;
    draftWriter.scheduleDraft(hasChanges ? buildDraft(values, initialValues, draft) : null);
  }, [draft, draftWriter, form, initialValues]);

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: updateDraft }),
    [form, updateDraft],
  );

  async function runWithStoredDraft<Result>(task: () => Promise<Result>): Promise<Result> {
    if (draft !== undefined) draftWriter.scheduleDraft(buildDraft(form.getValues(), initialValues, draft));
    await draftWriter.flushDraft();
    return task().finally(updateDraft);
  }

  function resumeEditing(): void {
    isBusy.current = false;
    updateDraft();
  }

  /** `isBusy` stays set after a success, because the screen is still visible during its exit transition. */
  async function runStep(
    { write, exit }: SaveStep,
    kind: 'save' | 'delete',
    retry?: () => void,
  ): Promise<void> {
    draftWriter.cancelScheduledDraft();
    if (await runChange(write, { kind, retry })) {
      allowExit();
      exit();
    } else {
      resumeEditing();
    }
  }

  function submit(prepare: Parameters<Editor<Values>['submit']>[0]): void {
    if (isBusy.current) return;
    isBusy.current = true;
    void form.handleSubmit(
      async (values) => {
        const step = await prepare(values);
        if (step === null) resumeEditing();
        else await runStep(step, 'save', () => submit(prepare));
      },
      (errors) => {
        resumeEditing();
        scroller.revealFirstField(Object.keys(errors));
      },
    )();
  }

  async function submitDeletion(step: SaveStep): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    await runStep(step, 'delete');
  }

  async function resetForm(): Promise<void> {
    if (!(await confirmDiscard())) return;
    form.reset(initialValues);
    updateDraft();
    setIsDraftRestored(false);
  }

  return {
    form,
    scroller,
    isDraftRestored,
    startOver: () => void resetForm(),
    runWithStoredDraft,
    submit,
    submitDeletion,
  };
}
