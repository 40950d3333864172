import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '../../../components/NotFoundScreen';
import { ProGuard } from '../../../components/ProGuard';
import { useCitation } from '../../../hooks/useAppState';
import { CitationEditor } from './CitationEditor';

export function NewCitationScreen(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const template = useCitation(templateId);
  if (templateId !== undefined && template === undefined) return <NotFoundScreen subject="record" />;
  const route = templateId === undefined ? '/citation/new' : `/citation/new?templateId=${templateId}`;
  return (
    <ProGuard key={route} feature="citations" route={route}>
      <CitationEditor
        route={route}
        target={template ? { mode: 'nextItem', citation: template } : { mode: 'new' }}
      />
    </ProGuard>
  );
}

export function EditCitationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const citation = useCitation(id);
  if (citation === undefined) return <NotFoundScreen subject="record" />;
  return <CitationEditor key={id} route={`/citation/${id}/edit`} target={{ mode: 'edit', citation }} />;
}
