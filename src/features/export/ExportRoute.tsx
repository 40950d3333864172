import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { NotFoundScreen } from '../../components/NotFoundScreen';
import { ProGuard } from '../../components/ProGuard';
import type { DocumentContent } from '../../documents/content';
import { getInspectionGroup, type InspectionGroup } from '../../domain/inspection';
import type { Citation } from '../../domain/model';
import { useRecords } from '../../hooks/useAppState';

export interface ExportSubject {
  /** The item that the route's `citationId` names. */
  citation: Citation;
  group: InspectionGroup;
}

interface ExportRouteProps {
  feature: DocumentContent['kind'];
  /** The screen's path, without its query. */
  path: string;
  component: (subject: ExportSubject) => ReactElement;
}

/** Shows `component` for the route's `citationId`, or the Paywall on the free tier. */
export function ExportRoute({ feature, path, component: Component }: ExportRouteProps): ReactElement {
  const parameters = useLocalSearchParams<Record<string, string>>();
  const records = useRecords();
  const citation = records.citationRecords.get(parameters.citationId ?? '')?.citation;
  const group = useMemo(() => citation && getInspectionGroup(records, citation), [records, citation]);
  return (
    <ProGuard feature={feature} route={`${path}?${new URLSearchParams(parameters).toString()}`}>
      {citation && group ? (
        <Component key={citation.id} citation={citation} group={group} />
      ) : (
        <NotFoundScreen subject="record" />
      )}
    </ProGuard>
  );
}
