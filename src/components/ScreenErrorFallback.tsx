import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { MessagePanel } from './MessagePanel';
import { ScrollScreen } from './Screen';
import { StackTitleBar } from './TitleBar';

/** Each route exports this as its `ErrorBoundary`, so that a render error affects only that screen. */
export function ScreenErrorFallback({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen titleBar={<StackTitleBar title={t('common.appName')} />}>
      <MessagePanel
        icon={TriangleAlert}
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </MessagePanel>
    </ScrollScreen>
  );
}
