import type { TFunction } from 'i18next';

import { FEDERAL } from './contestDeadline';
import { findStateName } from './statePlans';

export function formatIssuer(issuingAuthority: string, t: TFunction): string {
  return issuingAuthority === FEDERAL
    ? t('citations.editor.federalIssuer')
    : t('citations.editor.stateIssuer', { state: findStateName(issuingAuthority) ?? issuingAuthority });
}
