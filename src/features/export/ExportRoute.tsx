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

interface SubjectRouteProps {
  component: (subject: ExportSubject) => ReactElement;
}

interface ExportRouteProps extends SubjectRouteProps {
  feature: DocumentContent['kind'];
  /** The screen's path, without its query. */
  path: string;
}

/** Shows `component` for the route's `citationId`. */
export function SubjectRoute({ component: Component }: SubjectRouteProps): ReactElement {
  const { citationId = '' } = useLocalSearchParams<{ citationId?: string }>();
  const records = useRecords();
  const citation = records.citationRecords.get(citationId)?.citation;
  const group = useMemo(() => citation && getInspectionGroup(records, citation), [records, citation]);
  if (citation === undefined || group === undefined) return <NotFoundScreen subject="record" />;
  return <Component key={citation.id} citation={citation} group={group} />;
}

/** A `SubjectRoute` that shows the Paywall on the free tier. */
export function ExportRoute({ feature, path, component }: ExportRouteProps): ReactElement {
  const parameters = useLocalSearchParams<Record<string, string>>();
  return (
    <ProGuard feature={feature} route={`${path}?${new URLSearchParams(parameters).toString()}`}>
      <SubjectRoute component={component} />
    </ProGuard>
  );
}
