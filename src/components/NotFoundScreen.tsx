import { router } from 'expo-router';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { MessagePanel } from './MessagePanel';
import { ScrollScreen } from './Screen';
import { StackTitleBar } from './TitleBar';

/** `record` is for a link to a deleted record, `page` for a link that matches nothing. */
export function NotFoundScreen({ subject = 'page' }: { subject?: 'record' | 'page' }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen titleBar={<StackTitleBar title={t('common.notFound.barTitle')} />}>
      <MessagePanel
        icon={FileSearch}
        title={t(`common.notFound.${subject}.title`)}
        message={t(`common.notFound.${subject}.message`)}
      >
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </MessagePanel>
    </ScrollScreen>
  );
}
