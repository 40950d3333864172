import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '../../dev/sampleIds';
import { tap } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const citationUrl = `/citation/${SAMPLE_IDS.fallCitation}`;
const proUrl = `${citationUrl}?scenario=sample&entitlement=pro`;

async function addPhotos(page: Page, sourceLabel = 'Choose from library') {
  await tap(page, 'Add photo');
  await tap(page, sourceLabel);
}

const openFirstPhoto = (page: Page) => tap(page, /^Photo 1 of/);

const scrollToGrid = (page: Page) =>
  page
    .getByRole('button', { name: /^Add photo/ })
    .evaluate((tile) => tile.scrollIntoView({ block: 'center' }));

/** Deletes every photo file as a restore from a backup does, then opens the citation. */
async function openWithoutFiles(page: Page) {
  await page.evaluate(async () => {
    const { files } = window.fakeServices;
    for (const fileName of await files.listFileNames('photos')) await files.deleteFile('photos', fileName);
  });
  await tap(page, /1926\.501\(b\)\(13\)/);
  await page.getByText('Photo missing').first().waitFor();
  await scrollToGrid(page);
}

export const states: ScreenState[] = [
  { name: 'photos-grid', url: proUrl, prepare: scrollToGrid },
  { name: 'photos-grid-lapsed', url: `${citationUrl}?scenario=sample`, prepare: scrollToGrid },
  { name: 'photos-grid-empty-free', url: `${citationUrl}?scenario=state`, prepare: scrollToGrid },
  { name: 'photos-grid-missing', url: '/?scenario=sample', prepare: openWithoutFiles },
  {
    name: 'photos-grid-many',
    url: `${proUrl}&photos=many`,
    async prepare(page) {
      await addPhotos(page);
      await page.getByRole('button', { name: /Show all 202 photos/ }).waitFor();
      await scrollToGrid(page);
    },
  },
  {
    name: 'photos-gallery',
    url: `${proUrl}&photos=many`,
    async prepare(page) {
      await addPhotos(page);
      await tap(page, /Show all 202 photos/);
    },
  },
  { name: 'photos-source', url: proUrl, prepare: (page) => tap(page, 'Add photo') },
  {
    name: 'photos-progress',
    url: `${proUrl}&photos=slow`,
    async prepare(page) {
      await addPhotos(page);
      await page.getByText('Photo 2 of 3').waitFor();
    },
  },
  {
    name: 'photos-camera-denied',
    url: `${proUrl}&photos=camera-denied`,
    prepare: (page) => addPhotos(page, 'Take a photo'),
  },
  { name: 'photos-library-denied', url: `${proUrl}&photos=library-denied`, prepare: addPhotos },
  { name: 'photos-unreadable', url: `${proUrl}&photos=unreadable`, prepare: addPhotos },
  {
    name: 'photos-disk-full',
    url: proUrl,
    async prepare(page) {
      await page.evaluate(() => (window.fakeServices.files.isDiskFull = true));
      await addPhotos(page);
    },
  },
  { name: 'photos-viewer', url: proUrl, prepare: openFirstPhoto },
  { name: 'photos-viewer-no-caption', url: proUrl, prepare: (page) => tap(page, /^Photo 2 of/) },
  { name: 'photos-viewer-long', url: `${citationUrl}?scenario=long`, prepare: openFirstPhoto },
  {
    name: 'photos-viewer-missing',
    url: '/?scenario=sample',
    async prepare(page) {
      await openWithoutFiles(page);
      await openFirstPhoto(page);
    },
  },
  {
    name: 'photos-caption',
    url: proUrl,
    async prepare(page) {
      await openFirstPhoto(page);
      await tap(page, /^Edit caption/);
    },
  },
  {
    name: 'photos-delete',
    url: proUrl,
    async prepare(page) {
      await openFirstPhoto(page);
      await tap(page, 'Delete photo');
    },
  },
];
