import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useRecordState } from '../hooks/useAppState';
import { Button } from './Button';
import { MessagePanel } from './MessagePanel';
import { PlaceholderCards } from './PlaceholderCards';
import { ScrollScreen } from './Screen';
import { TabTitleBar } from './TitleBar';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

/** Renders `children` once the fonts and the records have loaded, and the reason when the records cannot. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { persistence } = useAppState();
  const { t } = useTranslation();
  const loadStatus = useRecordState((state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const areFontsSettled = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (areFontsSettled && loadStatus !== 'loading') hideSplashScreen();
  }, [areFontsSettled, loadStatus]);

  if (!areFontsSettled) return null;
  if (loadStatus === 'ready') return children;
  return (
    <ScrollScreen titleBar={<TabTitleBar title={t('common.appName')} />}>
      {loadStatus === 'loading' && <PlaceholderCards cardCount={3} />}
      {loadStatus === 'failed' && (
        <MessagePanel
          icon={TriangleAlert}
          tone="warning"
          title={t('common.loadFailed.title')}
          message={t('common.loadFailed.message')}
        >
          <Button label={t('common.tryAgain')} onPress={() => void persistence.load()} />
        </MessagePanel>
      )}
      {loadStatus === 'unsupported_format' && (
        <MessagePanel
          icon={CircleArrowUp}
          tone="info"
          title={t('common.unsupportedFormat.title')}
          message={t('common.unsupportedFormat.message')}
        />
      )}
    </ScrollScreen>
  );
}
