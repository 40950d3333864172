import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { SurfaceCard } from '../../components/SurfaceCard';
import { FeatureList } from './FeatureList';
import { PaywallFrame } from './PaywallFrame';
import { SmallPrint } from './SmallPrint';
import { getStoreName } from './storeName';

export function AlreadyProView({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PaywallFrame
      title={t('paywall.alreadyPro.title')}
      subtitle={t('paywall.alreadyPro.message')}
      footer={
        <ActionBar>
          <Button label={t('paywall.actions.continue')} onPress={onContinue} />
        </ActionBar>
      }
    >
      <SurfaceCard>
        <FeatureList />
      </SurfaceCard>
      <SmallPrint text={t('paywall.alreadyPro.manage', { store: getStoreName(t) })} />
    </PaywallFrame>
  );
}
