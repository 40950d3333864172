import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import {
  buildBlankCitationValues,
  buildNextItemValues,
  type CitationFormValues,
  createCitationFormSchema,
  toCitationFormValues,
} from '../../../domain/forms/citationForm';
import { getInspectionGroup } from '../../../domain/inspection';
import type { Citation, CitationRecord } from '../../../domain/model';
import { useAppState, useToday } from '../../../hooks/useAppState';
import { useEditor } from '../../../hooks/useEditor';
import { useFeedback } from '../../../hooks/useFeedback';
import type { AppState } from '../../../state/appState';
import { ItemSection } from './ItemSection';
import { PacketSection } from './PacketSection';
import { ResponseSection } from './ResponseSection';
import { useSaveQuestions } from './useSaveQuestions';

/** `nextItem` creates a citation in the inspection of `citation`; `edit` changes `citation`. */
export type EditorTarget = { mode: 'new' } | { mode: 'nextItem' | 'edit'; citation: Citation };

interface EditorSetup {
  initialValues: CitationFormValues;
  /** The items of the target's inspection. */
  items: readonly CitationRecord[];
}

/** A draft keeps these although they are unchanged: on another day the defaults would give a later deadline. */
const NEW_CITATION_PINNED_FIELDS = [
  'id',
  'receivedOn',
  'siteName',
  'siteStateCode',
  'issuingAuthority',
] as const;

function buildSetup(
  target: EditorTarget,
  { recordStore, todayStore, filterStore, services }: AppState,
): EditorSetup {
  const { records } = recordStore.getState();
  if (target.mode === 'new') {
    const filteredSite = records.sites.find(({ id }) => id === filterStore.getState().siteId);
    const site = records.sites.length === 1 ? records.sites[0] : filteredSite;
    return {
      initialValues: buildBlankCitationValues(services.createId(), todayStore.getState().today, site),
      items: [],
    };
  }
  const { site, items } = getInspectionGroup(records, target.citation);
  const initialValues =
    target.mode === 'edit'
      ? toCitationFormValues(target.citation, site)
      : buildNextItemValues(services.createId(), target.citation, site, items);
  return { initialValues, items };
}

export function CitationEditor({ target, route }: { target: EditorTarget; route: string }): ReactElement {
  const appState = useAppState();
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const today = useToday();
  const [{ initialValues, items }] = useState(() => buildSetup(target, appState));
  const isNew = target.mode !== 'edit';
  const schema = useMemo(() => createCitationFormSchema(today, t), [t, today]);
  const editor = useEditor({
    schema,
    initialValues,
    draft: {
      route,
      kind: 'citation',
      citationId: target.mode === 'new' ? null : target.citation.id,
      pinnedFields: isNew ? NEW_CITATION_PINNED_FIELDS : [],
    },
  });
  const siblingIds = items.map(({ citation }) => citation.id).filter((id) => id !== initialValues.id);
  const askSaveQuestions = useSaveQuestions({
    initialValues,
    siblingIds,
    isNew,
    onReceivedDateRejected: () => editor.scroller.revealFirstField(['receivedOn']),
  });

  function saveCitation(exit: (citationId: string) => void): void {
    editor.submit(async (values) => {
      const save = await askSaveQuestions(values);
      return (
        save && { write: () => appState.citations.saveCitation(save, route), exit: () => exit(values.id) }
      );
    });
  }

  function openDetail(citationId: string): void {
    router[isNew ? 'replace' : 'dismissTo'](`/citation/${citationId}`);
  }

  function openNextItem(citationId: string): void {
    showToast({ kind: 'success', text: t('citations.editor.itemSaved') });
    router.replace(`/citation/new?templateId=${citationId}`);
  }

  const { form } = editor;
  return (
    <FormScreen
      title={t(`citations.editor.title.${target.mode}`)}
      editor={editor}
      onSave={() => saveCitation(openDetail)}
    >
      <PacketSection form={form} isCollapsed={target.mode === 'nextItem' && !editor.isDraftRestored} />
      <ItemSection form={form} isNew={isNew} precedingItems={isNew ? items : []} />
      <ResponseSection form={form} />
      {isNew && (
        <>
          <Button label={t('citations.editor.saveCitation')} onPress={() => saveCitation(openDetail)} />
          <Button
            variant="outline"
            icon={CopyPlus}
            label={t('citations.editor.saveAndAdd')}
            onPress={() => saveCitation(openNextItem)}
          />
        </>
      )}
    </FormScreen>
  );
}
