import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '../../components/NotFoundScreen';
import { getEventContestScope } from '../../domain/changes/caseEventChanges';
import { listInspectionItems } from '../../domain/inspection';
import { findCaseEvent, type Records } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import type { AppState } from '../../state/appState';
import { EventEditor, type EventEditorProps } from './EventEditor';

type NewEventParameters = { citationId?: string; scope?: string };

function buildNewEventProps(
  { citationId = '', scope }: NewEventParameters,
  appState: AppState,
): EventEditorProps | undefined {
  const { records } = appState.recordStore.getState();
  const citation = records.citationRecords.get(citationId)?.citation;
  if (citation === undefined) return undefined;
  const items = listInspectionItems(records, citation);
  const isWholeInspection = scope === 'inspection';
  return {
    isNew: true,
    items,
    citationId,
    route: `/event/new?citationId=${citationId}&scope=${isWholeInspection ? 'inspection' : 'item'}`,
    initialValues: {
      id: appState.services.createId(),
      type: null,
      eventOn: appState.todayStore.getState().today,
      citationIds: isWholeInspection ? items.map((item) => item.citation.id) : [citationId],
      contestScope: [],
      note: '',
    },
  };
}

function buildEditEventProps(caseEventId: string, records: Records): EventEditorProps | undefined {
  const caseEvent = findCaseEvent(records, caseEventId);
  const eventItems = caseEvent?.citationIds.flatMap((id) => records.citationRecords.get(id) ?? []) ?? [];
  const citation = eventItems[0]?.citation;
  if (caseEvent === undefined || citation === undefined) return undefined;
  return {
    isNew: false,
    // An item can have moved to another inspection since the event was recorded.
    items: [...new Set([...listInspectionItems(records, citation), ...eventItems])],
    citationId: citation.id,
    route: `/event/${caseEventId}`,
    initialValues: { ...caseEvent, contestScope: getEventContestScope(records, caseEvent) },
  };
}

export function NewEventScreen(): ReactElement {
  const parameters = useLocalSearchParams<NewEventParameters>();
  const appState = useAppState();
  const [props] = useState(() => buildNewEventProps(parameters, appState));
  return props ? <EventEditor {...props} /> : <NotFoundScreen subject="record" />;
}

export function EditEventScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { recordStore } = useAppState();
  const [props] = useState(() => buildEditEventProps(id, recordStore.getState().records));
  return props ? <EventEditor {...props} /> : <NotFoundScreen subject="record" />;
}
