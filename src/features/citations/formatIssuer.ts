import type { TFunction } from 'i18next';

import { FEDERAL } from '../../domain/contestDeadline';
import { findStateName } from '../../domain/statePlans';

export function formatIssuer(issuingAuthority: string, t: TFunction): string {
  return issuingAuthority === FEDERAL
    ? t('citations.editor.federalIssuer')
    : t('citations.editor.stateIssuer', { state: findStateName(issuingAuthority) ?? issuingAuthority });
}
