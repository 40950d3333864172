import type { TFunction } from 'i18next';

import { type Product, PRODUCT_IDS } from '../../domain/products';
import { getStoreName } from './storeName';

export interface PlanText {
  name: string;
  detail: string;
  price: string;
  action: string;
  priceNote: string;
  renewalTerms: string;
}

export function getPlanText({ id, displayPrice, trialDays }: Product, t: TFunction): PlanText {
  const values = { price: displayPrice, days: trialDays ?? 0, store: getStoreName(t) };
  const isLifetime = id === PRODUCT_IDS.lifetime;
  const annualOffer = trialDays === null ? 'annual' : 'trial';
  const offer = isLifetime ? 'lifetime' : annualOffer;
  return {
    name: t(isLifetime ? 'paywall.plans.lifetime' : 'paywall.plans.annual'),
    detail: t(`paywall.plans.${offer}Detail`, values),
    price: isLifetime ? displayPrice : t('paywall.plans.annualPrice', values),
    action: t(`paywall.actions.${offer}`, values),
    priceNote: t(`paywall.priceNotes.${offer}`, values),
    renewalTerms: t(`paywall.renewalTerms.${offer}`, values),
  };
}
