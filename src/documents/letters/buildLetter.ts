import type { TFunction } from 'i18next';

import { FEDERAL } from '../../domain/contestDeadline';
import { formatLongDate } from '../../domain/dateFormat';
import { getEarliestDeadlineCitation } from '../../domain/inspection';
import type { EmployerProfile } from '../../domain/model';
import { joinDetails } from '../../domain/text';
import { type Block, type DocumentContent, FILL_IN_MARKER } from '../content';
import { formatPdfFileName } from '../fileName';
import { formatAddressBlock, formatAddressLine, formatSubject } from '../recordText';
import { buildCertificationBody } from './certificationBody';
import { buildConferenceBody } from './conferenceBody';
import { buildContestBody } from './contestBody';
import type { LetterInput } from './letterInput';
import { getRecipient } from './recipient';

type LabelKey = 'businessName' | 'businessAddress' | 'phone' | 'officeAddress' | 'signerName' | 'signerTitle';

const BODY_BUILDERS = {
  contest: buildContestBody,
  conference: buildConferenceBody,
  certification: buildCertificationBody,
};

/** Returns `value`, or a marker that names what is missing. */
function formatOrMark(value: string, labelKey: LabelKey, t: TFunction): string {
  if (value !== '') return value;
  return t('documents.labeledValue', { label: t(`documents.field.${labelKey}`), value: FILL_IN_MARKER });
}

function buildLetterhead({ businessName, address, phone }: EmployerProfile, t: TFunction): Block {
  return {
    type: 'title',
    text: formatOrMark(businessName, 'businessName', t),
    subtitle: joinDetails([
      formatOrMark(formatAddressLine(address), 'businessAddress', t),
      formatOrMark(phone, 'phone', t),
    ]),
  };
}

function buildSignature({ signerName, signerTitle }: EmployerProfile, t: TFunction): Block {
  return {
    type: 'signature',
    closing: t('documents.letter.closing'),
    signatureLabel: t('documents.letter.signature'),
    dateLabel: t('documents.letter.signingDate'),
    signer: `${formatOrMark(signerName, 'signerName', t)}\n${formatOrMark(signerTitle, 'signerTitle', t)}`,
  };
}

/** Each missing value appears as exactly one marker, so the markers can be counted. */
export function buildLetter(input: LetterInput, t: TFunction): DocumentContent {
  const { type, site, items, profile, recipientAddress, today } = input;
  const citation = getEarliestDeadlineCitation(items);
  const jurisdiction = citation.issuingAuthority === FEDERAL ? 'federal' : 'state';
  const title = t(`documents.letter.title.${type}`);
  const recipient = getRecipient(type, citation.issuingAuthority, t);
  const employer = profile.businessName || t('documents.letter.unnamedEmployer');
  const body = BODY_BUILDERS[type](input, t);
  return {
    kind: 'letter',
    title,
    subject: formatSubject(site, citation, t),
    fileName: formatPdfFileName(title, site.name, today),
    blocks: [
      buildLetterhead(profile, t),
      { type: 'paragraph', text: formatLongDate(today) },
      {
        type: 'paragraph',
        text: formatAddressBlock(recipient, formatOrMark(recipientAddress, 'officeAddress', t)),
      },
      { type: 'subheading', text: t('documents.letter.subject', { title }) },
      {
        type: 'fields',
        fields: [
          { label: t('documents.field.inspectionNo'), value: citation.inspectionNo ?? FILL_IN_MARKER },
          { label: t('documents.field.issuedOn'), value: formatLongDate(citation.issuedOn) },
          { label: t('documents.field.site'), value: formatAddressLine(`${site.name}\n${site.address}`) },
        ],
      },
      { type: 'paragraph', text: t(`documents.letter.${jurisdiction}Salutation`) },
      { type: 'paragraph', text: t(`documents.letter.${type}.${jurisdiction}Opening`, { employer }) },
      ...body.blocks,
      buildSignature(profile, t),
      ...body.attachment,
    ],
  };
}
