import { createFakePrinting } from '../../dev/printing.fake';
import { buildSampleEvidence, buildSampleInspection, buildSampleLetter } from '../../dev/sampleDocuments';
import { createSamplePhotoUri } from '../../dev/samplePhotos';
import { createFakeSharing } from '../../dev/sharing.fake';
import { loadCoreState } from '../../tests/support/coreState';
import type { Entitlement } from '../domain/model';
import { ProRequiredError } from '../domain/planLimits';
import { createExportState } from './exports';
import { EXPORT_STEP_TIMEOUT_MS, ExportTimeoutError } from './exportTimeout';

const inspection = buildSampleInspection();
const evidence = buildSampleEvidence(inspection);
const letter = buildSampleLetter('contest', inspection);

async function createFixture(entitlement: Entitlement = 'pro') {
  const { core, services } = await loadCoreState();
  const { files } = services;
  for (const [index, { fileName }] of inspection.items.flatMap(({ photos }) => photos).entries()) {
    await files.writeText('photos', fileName, createSamplePhotoUri(index));
  }
  const printing = createFakePrinting(files);
  const sharing = createFakeSharing();
  const state = createExportState(core, { printing, sharing, getEntitlement: () => entitlement });
  return { state, files, printing, sharing };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shares the PDF under its readable name', async () => {
  const { state, sharing } = await createFixture();

  await state.sharePdf(letter);

  expect(sharing.sharedFiles).toEqual([
    {
      uri: 'file:///exports/Notice of Contest - Harbor St reroof - 2025-07-09.pdf',
      title: 'Notice of Contest',
    },
  ]);
});

test('prints the HTML of the preview on the paper of the region', async () => {
  const { state, files, printing } = await createFixture();
  printing.paperSize = 'a4';
  await state.createPreview(evidence);
  const [previewFileName = ''] = await files.listFileNames('exports');

  await state.sharePdf(evidence);

  expect(printing.printJobs).toEqual([
    { html: await files.readText('exports', previewFileName), paperSize: 'a4' },
  ]);
});

test('makes one export for two simultaneous calls', async () => {
  const { state, printing, sharing } = await createFixture();

  await Promise.all([state.sharePdf(evidence), state.sharePdf(evidence)]);

  expect(printing.printJobs).toHaveLength(1);
  expect(sharing.sharedFiles).toHaveLength(1);
});

test.each(['createPreview', 'sharePdf'] as const)('rejects %s on the free tier', async (method) => {
  const { state, files } = await createFixture('free');

  await expect(state[method](letter)).rejects.toThrow(ProRequiredError);
  expect(await files.listFileNames('exports')).toEqual([]);
});

test('reports progress for each photo', async () => {
  const { state } = await createFixture();
  const completedCounts: (number | undefined)[] = [];
  state.progressStore.subscribe(({ photoProgress }) => completedCounts.push(photoProgress?.completedCount));

  await state.createPreview(evidence);

  expect(completedCounts).toEqual([0, 1, 2, undefined]);
});

test('counts a photo whose file is missing', async () => {
  const { state, files } = await createFixture();
  await files.deleteFile('photos', 'guardrail.jpg');

  expect(await state.createPreview(evidence)).toMatchObject({ photoCount: 3, missingPhotoCount: 1 });
});

test('rejects when printing exceeds the timeout', async () => {
  const { state, printing } = await createFixture();
  printing.printBehavior = 'hang';

  const result = state.sharePdf(letter).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(EXPORT_STEP_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(ExportTimeoutError);
});

test('rejects instead of dropping a photo whose copy exceeds the timeout', async () => {
  const { state, printing } = await createFixture();
  printing.imageDelayMs = 2 * EXPORT_STEP_TIMEOUT_MS;

  const result = state.createPreview(evidence).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(EXPORT_STEP_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(ExportTimeoutError);
});

test('accepts another export after a failure', async () => {
  const { state, printing } = await createFixture();
  printing.printBehavior = 'fail';
  await expect(state.sharePdf(letter)).rejects.toThrow();
  printing.printBehavior = 'succeed';

  expect(await state.sharePdf(letter)).toBe(true);
});

test('resolves a superseded preview to null', async () => {
  const { state } = await createFixture();

  const previews = await Promise.all([state.createPreview(evidence), state.createPreview(letter)]);

  expect(previews).toEqual([null, expect.objectContaining({ pageCount: 1 })]);
});

test('replaces the preview file with one that has a new name', async () => {
  const { state, files } = await createFixture();

  const firstPreview = await state.createPreview(letter);
  const secondPreview = await state.createPreview(letter);

  expect(secondPreview?.uri).not.toBe(firstPreview?.uri);
  expect(await files.listFileNames('exports')).toHaveLength(1);
});

test('opens no share sheet after the document is closed', async () => {
  const { state, sharing } = await createFixture();

  const result = state.sharePdf(evidence);
  state.closeDocument();

  expect(await result).toBe(false);
  expect(sharing.sharedFiles).toEqual([]);
});

test('deletes the files of the previous launch on start', async () => {
  const { state, files } = await createFixture();
  await files.writeText('exports', 'Old.pdf', '');

  state.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(await files.listFileNames('exports')).toEqual([]);
});
