import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { RowGroup } from '../../../components/SurfaceCard';
import { StackTitleBar } from '../../../components/TitleBar';
import { useAppState } from '../../../hooks/useAppState';
import { useProGate } from '../../../hooks/useProGate';
import { getWidgetEntitlement } from '../../../state/widgets';
import { spacing } from '../../../theme/tokens';
import { SetupSteps } from './SetupSteps';
import { type Placement, WidgetPreview } from './WidgetPreview';

const PLACEMENTS: readonly Placement[] = ['home', 'lock'];
const IOS_STEP_KEYS = { home: 'iosHome', lock: 'iosLock' } as const;

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = useProGate();
  const isFree = useStore(useAppState().billing.store, getWidgetEntitlement) === 'free';
  const [placement, setPlacement] = useState<Placement>('home');
  const isAndroid = Platform.OS === 'android';
  const steps = t(`widgets.screen.steps.${isAndroid ? 'android' : IOS_STEP_KEYS[placement]}`, {
    returnObjects: true,
  });

  const proBar = (
    <ActionBar>
      <Button label={t('widgets.screen.pro.action')} onPress={() => openPaywall('widgets')} />
    </ActionBar>
  );

  return (
    <ScrollScreen
      titleBar={<StackTitleBar title={t('widgets.screen.title')} />}
      footer={isFree ? proBar : undefined}
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="heading">
          {t('widgets.screen.heading')}
        </AppText>
        <AppText variant="secondary">{t('widgets.screen.introduction')}</AppText>
      </View>
      {isFree && (
        <Notice tone="success" icon={Sparkles} title={t('widgets.screen.pro.title')}>
          {t('widgets.screen.pro.message')}
        </Notice>
      )}
      {!isAndroid && (
        <ChoiceChips
          choices={PLACEMENTS.map((value) => ({ value, label: t(`widgets.screen.placement.${value}`) }))}
          selectedValues={[placement]}
          onPress={setPlacement}
        />
      )}
      <WidgetPreview placement={placement} />
      <Section title={t('widgets.screen.stepsTitle')}>
        <SetupSteps steps={steps} />
      </Section>
      <RowGroup>
        <ListRow
          icon={EyeOff}
          tone="info"
          title={t('widgets.screen.privacy.title')}
          subtitle={t('widgets.screen.privacy.message')}
        />
        {isAndroid && (
          <ListRow
            icon={Smartphone}
            title={t('widgets.screen.androidLock.title')}
            subtitle={t('widgets.screen.androidLock.message')}
          />
        )}
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, paddingHorizontal: spacing.xs },
});
