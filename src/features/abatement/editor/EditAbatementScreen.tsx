import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { NotFoundScreen } from '../../../components/NotFoundScreen';
import { toAbatementFormValues } from '../../../domain/forms/abatementForm';
import { findAbatement } from '../../../domain/records';
import { useAppState } from '../../../hooks/useAppState';
import { AbatementEditor } from './AbatementEditor';

function StoredAbatementEditor({ id }: { id: string }): ReactElement {
  const { recordStore } = useAppState();
  // Read once: after a deletion the editor stays visible during its exit transition.
  const [entry] = useState(() => findAbatement(recordStore.getState().records, id));
  if (entry === undefined) return <NotFoundScreen subject="record" />;
  return (
    <AbatementEditor isNew={false} route={`/correction/${id}`} initialValues={toAbatementFormValues(entry)} />
  );
}

export function EditAbatementScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredAbatementEditor key={id} id={id} />;
}
