import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '../../../components/NotFoundScreen';
import { ScrollScreen } from '../../../components/Screen';
import { StackTitleBar } from '../../../components/TitleBar';
import { buildBlankAbatementValues } from '../../../domain/forms/abatementForm';
import { useRecords, useServices } from '../../../hooks/useAppState';
import { NoAbatementsPanel } from '../NoAbatementsPanel';
import { AbatementEditor } from './AbatementEditor';

export function NewAbatementScreen(): ReactElement {
  const { citationId } = useLocalSearchParams<{ citationId?: string }>();
  const { citationRecords } = useRecords();
  const { t } = useTranslation();
  // The id exists before the first save, so that saving twice writes one record.
  const [id] = useState(useServices().createId);

  if (citationId !== undefined && !citationRecords.has(citationId))
    return <NotFoundScreen subject="record" />;
  if (citationRecords.size === 0) {
    return (
      <ScrollScreen titleBar={<StackTitleBar title={t('abatement.editor.newTitle')} exit="close" />}>
        <NoAbatementsPanel hasCitations={false} />
      </ScrollScreen>
    );
  }

  const [onlyCitationId = null] = citationRecords.size === 1 ? citationRecords.keys() : [];
  const route = citationId === undefined ? '/correction/new' : `/correction/new?citationId=${citationId}`;
  return (
    <AbatementEditor
      key={route}
      isNew
      route={route}
      initialValues={buildBlankAbatementValues(id, citationId ?? onlyCitationId)}
    />
  );
}
