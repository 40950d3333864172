import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PlaceholderCards } from '../../components/PlaceholderCards';
import { TextLink } from '../../components/TextLink';
import { FREE_CITATION_LIMIT, type ProFeature } from '../../domain/planLimits';
import { PRODUCT_IDS, type ProductId } from '../../domain/products';
import { navy, spacing } from '../../theme/tokens';
import { FeatureList } from './FeatureList';
import { LoadFailureCard } from './LoadFailureCard';
import { PaywallFrame } from './PaywallFrame';
import { PlanOption } from './PlanOption';
import { getPlanText } from './planText';
import { ResultNotice } from './ResultNotice';
import { SmallPrint } from './SmallPrint';
import { useProducts } from './useProducts';
import { useTransaction } from './useTransaction';

/** `feature` is the one that led to the Paywall, if any. */
export function OfferView({ feature }: { feature?: ProFeature }): ReactElement {
  const { t } = useTranslation();
  const { products, failure, reload } = useProducts();
  const { activity, result, purchase, restore } = useTransaction();
  const [selectedId, setSelectedId] = useState<ProductId>(PRODUCT_IDS.annual);
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const planText = selectedProduct && getPlanText(selectedProduct, t);

  function renderPlans(): ReactElement {
    if (products.length === 0) return <PlaceholderCards cardCount={2} />;
    return (
      <View role="radiogroup" aria-label={t('paywall.plans.label')} style={styles.plans}>
        {products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            isDisabled={activity !== null}
            onSelect={() => setSelectedId(product.id)}
          />
        ))}
      </View>
    );
  }

  function renderButton(): ReactElement {
    const readyLabel = failure === null ? planText?.action : t('common.tryAgain');
    const label = activity === null ? readyLabel : t(`paywall.actions.${activity}`);
    return (
      <Button
        label={label ?? t('paywall.actions.loading')}
        isLoading={activity !== null || label === undefined}
        onPress={selectedProduct ? () => purchase(selectedProduct.id) : reload}
      />
    );
  }

  return (
    <PaywallFrame
      title={t('paywall.title')}
      subtitle={feature && t(`paywall.reasons.${feature}`, { limit: FREE_CITATION_LIMIT })}
      topBarAction={
        <TextLink
          label={t('paywall.actions.restore')}
          accessibilityLabel={t('paywall.actions.restoreLabel')}
          color={navy.text}
          onPress={restore}
        />
      }
      notice={result && <ResultNotice result={result} />}
      footer={
        <ActionBar
          note={
            planText && (
              <AppText variant="secondary" maxFontSizeMultiplier={1.5} style={styles.priceNote}>
                {planText.priceNote}
              </AppText>
            )
          }
        >
          {renderButton()}
        </ActionBar>
      }
    >
      {failure !== null && <LoadFailureCard failure={failure} />}
      <FeatureList highlightedFeature={feature} />
      {failure === null && renderPlans()}
      <SmallPrint text={planText?.renewalTerms} />
    </PaywallFrame>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md },
  priceNote: { textAlign: 'center' },
});
