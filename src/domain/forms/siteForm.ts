import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FEDERAL } from '../contestDeadline';
import { MAX_LENGTHS, type Site } from '../model';
import { findSiteByName } from '../sites';
import { addFieldIssues, createLineSchema, createParagraphSchema } from './fieldRules';

export type SiteFormValues = Pick<Site, 'name' | 'stateCode' | 'address' | 'areaOfficeAddress'> & {
  /** The issuer of the site's citations, applied only when `stateCode` changes. Null until the user chooses. */
  issuingAuthority: string | null;
};

export function toSiteFormValues({ name, stateCode, address, areaOfficeAddress }: Site): SiteFormValues {
  return { name, stateCode, address, areaOfficeAddress, issuingAuthority: FEDERAL };
}

export function createSiteFormSchema(
  otherSites: readonly Site[],
  t: TFunction,
): z.ZodType<SiteFormValues, SiteFormValues> {
  const addressSchema = createParagraphSchema({ maxLength: MAX_LENGTHS.address }, t);
  return z
    .object({
      name: createLineSchema(
        { maxLength: MAX_LENGTHS.siteName, requiredMessage: t('settings.sites.nameRequired') },
        t,
      ),
      stateCode: z.string().nullable(),
      address: addressSchema,
      areaOfficeAddress: addressSchema,
      issuingAuthority: z.string().nullable(),
    })
    .superRefine((values, context) => {
      addFieldIssues(context, {
        name: findSiteByName(otherSites, values.name) !== undefined && t('settings.sites.nameTaken'),
        issuingAuthority: values.issuingAuthority === null && t('citations.errors.issuer'),
      });
    });
}
