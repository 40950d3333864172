import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { FEDERAL } from '../domain/contestDeadline';
import { formatMediumDate } from '../domain/dateFormat';
import { toLocalIsoDate } from '../domain/isoDate';
import type { Citation, Photo, Site } from '../domain/model';
import { findStandardArticle } from '../domain/reference';
import { joinDetails, normalizeLine } from '../domain/text';
import type { DocumentPhoto, TableCell } from './content';

const MAX_ADDRESS_LINE_COUNT = 6;

function listAddressLines(address: string): string[] {
  return address
    .split('\n')
    .map((line) => normalizeLine(line).replace(/,$/, ''))
    .filter((line) => line !== '');
}

/** Returns `address` on one line, with a comma for each line break. */
export function formatAddressLine(address: string): string {
  return listAddressLines(address).join(', ');
}

/** Returns `name` above `address`. Too many lines are joined, because an address block stays on one page. */
export function formatAddressBlock(name: string, address: string): string {
  const lines = listAddressLines(address);
  return `${name}\n${lines.join(lines.length > MAX_ADDRESS_LINE_COUNT ? ', ' : '\n')}`.trim();
}

export function formatSubject(site: Site, { inspectionNo }: Citation, t: TFunction): string {
  return joinDetails([site.name, inspectionNo !== null && t('documents.inspectionNumber', { inspectionNo })]);
}

/** Returns the cited section and its official heading. A state's section is left exactly as entered. */
export function describeStandard({ standardSection, issuingAuthority }: Citation, t: TFunction): TableCell {
  if (issuingAuthority !== FEDERAL) return { text: standardSection };
  const isCfrNumber = /^19\d\d\./.test(standardSection);
  return {
    text: isCfrNumber ? t('documents.federalSection', { section: standardSection }) : standardSection,
    detail: findStandardArticle(standardSection)?.title,
  };
}

/** `takenAtSource` selects the wording, so that the time of import is never called the time of capture. */
function formatPhotoDate({ takenAt, takenAtSource }: Photo, t: TFunction): string {
  const instant = new Date(takenAt);
  const date = formatMediumDate(toLocalIsoDate(instant));
  return t(`documents.photo.${takenAtSource}`, { date, time: format(instant, 'h:mm a') });
}

function describePhoto(photo: Photo, number: number, t: TFunction): DocumentPhoto {
  return {
    fileName: photo.fileName,
    number,
    label: t('documents.photo.label', { number }),
    dateText: formatPhotoDate(photo, t),
    caption: normalizeLine(photo.caption),
  };
}

/** Returns a function that lists the `photos` of one owner, numbered after those of its previous call. */
export function createPhotoSequence(
  photos: readonly Photo[],
  t: TFunction,
): (ownerId: string) => DocumentPhoto[] {
  let photoCount = 0;
  return (ownerId) =>
    photos
      .filter((photo) => photo.ownerId === ownerId)
      .map((photo) => {
        photoCount += 1;
        return describePhoto(photo, photoCount, t);
      });
}
