import type { TFunction } from 'i18next';

import { formatLongDate } from '../../domain/dateFormat';
import { formatItemLabel } from '../../domain/inspection';
import type { Abatement } from '../../domain/model';
import { joinDetails } from '../../domain/text';
import { type Block, type DocumentPhoto, type Field, FILL_IN_MARKER } from '../content';
import { createPhotoSequence, describeStandard } from '../recordText';
import type { LetterInput } from './letterInput';
import { formatItemHeading, type LetterBody } from './letterParts';

/** For a correction made during the inspection, `completedOn` is only an upper bound. */
function formatCorrectionDate({ completedOn, correctedDuringInspection }: Abatement, t: TFunction): string {
  if (correctedDuringInspection) return t('documents.correctedDuringInspection');
  return completedOn === null ? FILL_IN_MARKER : formatLongDate(completedOn);
}

function formatPhotoReference(photos: readonly DocumentPhoto[], t: TFunction): string {
  const first = photos[0]?.number;
  if (first === undefined) return '';
  const count = photos.length;
  return t('documents.letter.certification.photoReference', { count, first, last: first + count - 1 });
}

function buildCorrectionFields(
  abatement: Abatement,
  photos: readonly DocumentPhoto[],
  t: TFunction,
): Field[] {
  return [
    { label: t('documents.field.correctedOn'), value: formatCorrectionDate(abatement, t) },
    { label: t('documents.field.method'), value: abatement.action },
    { label: t('documents.field.proof'), value: abatement.proof },
    { label: t('documents.field.photos'), value: formatPhotoReference(photos, t) },
  ].filter(({ value }) => value !== '');
}

export function buildCertificationBody({ items }: LetterInput, t: TFunction): LetterBody {
  const listNextPhotos = createPhotoSequence(
    items.flatMap(({ photos }) => photos),
    t,
  );
  const itemBlocks: Block[] = [];
  const photoBlocks: Block[] = [];
  for (const { citation, abatements } of items) {
    const itemPhotos: DocumentPhoto[] = [];
    itemBlocks.push({
      type: 'subheading',
      text: joinDetails([formatItemHeading(citation, t), describeStandard(citation, t).text]),
    });
    for (const abatement of abatements) {
      const photos = listNextPhotos(abatement.id);
      itemBlocks.push({ type: 'fields', fields: buildCorrectionFields(abatement, photos, t) });
      itemPhotos.push(...photos);
    }
    if (itemPhotos.length === 0) continue;
    photoBlocks.push(
      { type: 'subheading', text: formatItemLabel(citation, t) },
      { type: 'photos', photos: itemPhotos },
    );
  }
  const attachmentHeader: Block[] = [
    { type: 'pageBreak' },
    { type: 'heading', text: t('documents.letter.certification.attachment') },
  ];
  return {
    blocks: [...itemBlocks, { type: 'paragraph', text: t('documents.letter.certification.attestation') }],
    attachment: photoBlocks.length === 0 ? [] : [...attachmentHeader, ...photoBlocks],
  };
}
