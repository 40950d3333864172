import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../components/Screen';
import { TabTitleBar } from '../../../components/TitleBar';
import { NoCitationsPanel } from './NoCitationsPanel';

export function CitationListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen isTab titleBar={<TabTitleBar title={t('common.tabs.citations')} />}>
      <NoCitationsPanel onAdd={() => router.navigate('/citation/new')} />
    </ScrollScreen>
  );
}
