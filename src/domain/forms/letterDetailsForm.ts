import type { TFunction } from 'i18next';
import { z } from 'zod';

import { type EmployerProfile, MAX_LENGTHS } from '../model';
import { createLineSchema, createParagraphSchema } from './fieldRules';

export type LetterDetails = EmployerProfile & {
  /** Empty and unused when the profile is edited without a letter. */
  recipientAddress: string;
};

/** Every field may be empty: a letter marks what is missing. */
export function createLetterDetailsSchema(t: TFunction): z.ZodType<LetterDetails, LetterDetails> {
  const line = createLineSchema({ maxLength: MAX_LENGTHS.profileField }, t);
  const address = createParagraphSchema({ maxLength: MAX_LENGTHS.address }, t);
  return z.object({
    businessName: line,
    address,
    phone: line,
    signerName: line,
    signerTitle: line,
    recipientAddress: address,
  });
}
