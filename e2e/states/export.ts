import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '../../dev/sampleIds';
import { tap, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

function getUrl(screen: string, scenario = 'sample', citationId: string = SAMPLE_IDS.fallCitation) {
  return `/export/${screen}?citationId=${citationId}&scenario=${scenario}&entitlement=pro`;
}

const waitForPreview = (page: Page) => page.getByText(/\d pages? ·/).waitFor();

/** Returns a step that taps each of `names` and then waits for `text`. */
function createTapSequence(names: (string | RegExp)[], text: string | RegExp = /\d pages? ·/) {
  return async (page: Page) => {
    await waitForPreview(page);
    for (const name of names) await tap(page, name);
    await page.getByText(text).last().waitFor();
  };
}

export const states: ScreenState[] = [
  { name: 'export-evidence', url: getUrl('evidence'), prepare: waitForPreview },
  {
    name: 'export-evidence-expanded',
    url: `${getUrl('evidence', 'contested')}&scope=inspection`,
    prepare: createTapSequence(['Hide options']),
  },
  { name: 'export-evidence-long', url: getUrl('evidence', 'long'), prepare: waitForPreview },
  {
    name: 'export-evidence-progress',
    url: `${getUrl('evidence')}&scope=inspection&printing=slow`,
    prepare: (page) => page.getByText('Preparing photo 2 of 3').waitFor(),
  },
  {
    name: 'export-evidence-shared',
    url: getUrl('evidence'),
    prepare: createTapSequence(['Share PDF'], /PDF created/),
  },
  {
    name: 'export-evidence-share-failed',
    url: `${getUrl('evidence')}&printing=failing`,
    prepare: createTapSequence(['Share PDF'], "Couldn't share the PDF"),
  },
  {
    name: 'export-evidence-preview-failed',
    url: getUrl('evidence'),
    async prepare(page) {
      await waitForPreview(page);
      await page.evaluate(() => (window.fakeServices.files.isDiskFull = true));
      await tap(page, 'Whole inspection');
      await page.getByText("Couldn't show the preview").waitFor();
    },
  },
  {
    name: 'export-evidence-missing-photo',
    url: getUrl('evidence'),
    async prepare(page) {
      await waitForPreview(page);
      await page.evaluate(() => window.fakeServices.files.deleteArea('photos'));
      await tap(page, 'Whole inspection');
      await page.getByText(/couldn't be read/).waitFor();
    },
  },
  { name: 'export-letter-contest', url: getUrl('letter'), prepare: waitForPreview },
  { name: 'export-letter-long', url: getUrl('letter', 'long'), prepare: waitForPreview },
  {
    name: 'export-letter-items',
    url: getUrl('letter', 'contested'),
    prepare: createTapSequence([/^Items:/], 'Choose items'),
  },
  { name: 'export-letter-left-out', url: getUrl('letter', 'contested'), prepare: waitForPreview },
  {
    name: 'export-letter-confirm',
    url: getUrl('letter', 'contested'),
    prepare: createTapSequence(['Share PDF'], 'Share a partial notice?'),
  },
  {
    name: 'export-letter-similar-item',
    url: `/citation/${SAMPLE_IDS.ladderCitation}?scenario=sample&entitlement=pro`,
    async prepare(page) {
      await tap(page, 'Edit citation');
      await typeText(page, 'Inspection number', '');
      for (const name of ['Save', 'Only this item', 'Letter draft']) await tap(page, name);
      await waitForPreview(page);
    },
  },
  {
    name: 'export-letter-late',
    url: getUrl('letter', 'sample', SAMPLE_IDS.hazardCitation),
    prepare: waitForPreview,
  },
  { name: 'export-letter-state', url: getUrl('letter', 'state'), prepare: waitForPreview },
  { name: 'export-letter-conference', url: `${getUrl('letter')}&type=conference`, prepare: waitForPreview },
  {
    name: 'export-letter-certification',
    url: `${getUrl('letter')}&type=certification`,
    prepare: waitForPreview,
  },
  { name: 'export-letter-nothing-to-certify', url: `${getUrl('letter', 'long')}&type=certification` },
  { name: 'export-details', url: getUrl('details', 'sample', SAMPLE_IDS.hazardCitation) },
  { name: 'export-details-state', url: getUrl('details', 'state', SAMPLE_IDS.hazardCitation) },
  {
    name: 'export-profile',
    url: '/settings/profile',
    prepare: (page) => typeText(page, 'Business name', 'Harbor Roofing LLC'),
  },
];
