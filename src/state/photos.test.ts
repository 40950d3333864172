import type { FakeCoreServices } from '../../dev/coreServices.fake';
import { createFakePhotoCapture } from '../../dev/photoCapture.fake';
import { buildCitationRecord, buildRecords } from '../../dev/builders';
import { loadCoreState } from '../../tests/support/coreState';
import type { Entitlement } from '../domain/model';
import type { PhotoOwner, PhotoSource } from '../domain/photos';
import { ProRequiredError } from '../domain/planLimits';
import { getCitationRecord } from '../domain/records';
import { createCoreState } from './coreState';
import { createPhotoState } from './photos';

const record = buildCitationRecord();
const citationId = record.citation.id;

async function launchApp(services: FakeCoreServices, entitlement: Entitlement = 'pro') {
  const core = createCoreState(services);
  await core.persistence.load();
  const photoCapture = createFakePhotoCapture();
  const state = createPhotoState(core, { photoCapture, getEntitlement: () => entitlement });
  const onProgress = jest.fn();

  async function importPhotos(source: PhotoSource) {
    const result = await state.importPhotos(source, { citationId }, { onProgress });
    if (result === 'denied') throw new Error(`source ${source} was denied`);
    return result;
  }

  const getPhotos = () => getCitationRecord(core.recordStore.getState().records, citationId).photos;
  const listFiles = () => services.files.listFileNames('photos');
  return { core, services, photoCapture, state, onProgress, importPhotos, getPhotos, listFiles };
}

async function loadFixture(entitlement?: Entitlement) {
  const { services } = await loadCoreState({ records: buildRecords([record]) });
  return launchApp(services, entitlement);
}

async function loadFixtureWithPhoto() {
  const fixture = await loadFixture();
  const { photos } = await fixture.importPhotos('camera');
  await fixture.state.attachCitationPhotos(citationId, photos);
  return { ...(await launchApp(fixture.services, 'free')), photoId: photos[0]!.id };
}

type Fixture = Awaited<ReturnType<typeof loadFixture>>;

/** Opens a camera that never returns. */
function openPendingCamera({ photoCapture, state }: Fixture, owner: PhotoOwner) {
  return new Promise<void>((resolveOpened) => {
    photoCapture.pickImages = () => new Promise(() => resolveOpened());
    void state.importPhotos('camera', owner);
  });
}

describe('importPhotos', () => {
  test('stores one JPEG file per selected image', async () => {
    const { importPhotos, listFiles } = await loadFixture();

    const { photos } = await importPhotos('library');

    expect(photos).toHaveLength(3);
    expect(await listFiles()).toEqual(photos.map(({ id }) => `${id}.jpg`));
  });

  test('reports progress before each image', async () => {
    const { importPhotos, onProgress } = await loadFixture();

    await importPhotos('library');

    expect(onProgress.mock.calls).toEqual(
      [0, 1, 2].map((completedCount) => [{ completedCount, totalCount: 3 }]),
    );
  });

  test.each([
    ['camera', null, { takenAtSource: 'camera' }],
    ['library', null, { takenAtSource: 'import' }],
    ['library', '2025-06-20T15:00:00.000Z', { takenAtSource: 'exif', takenAt: '2025-06-20T15:00:00.000Z' }],
  ] as const)('dates a %s image with EXIF time %s as %j', async (source, exifTakenAt, expected) => {
    const { importPhotos, photoCapture } = await loadFixture();
    photoCapture.exifTakenAt = exifTakenAt;

    expect((await importPhotos(source)).photos[0]).toMatchObject(expected);
  });

  test('skips an unreadable image and keeps the others', async () => {
    const { importPhotos, photoCapture } = await loadFixture();
    photoCapture.unreadableImageCount = 1;

    expect(await importPhotos('library')).toMatchObject({ photos: [{}, {}], unreadableCount: 1 });
  });

  test('counts the images that a full disk rejects', async () => {
    const { importPhotos, services } = await loadFixture();
    services.files.isDiskFull = true;

    expect(await importPhotos('library')).toEqual({ photos: [], unreadableCount: 0, unwrittenCount: 3 });
  });

  test('returns the images stored before an abort', async () => {
    const { state } = await loadFixture();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    expect(await state.importPhotos('library', { citationId }, options)).toMatchObject({ photos: [{}] });
  });

  test('rejects on the free tier', async () => {
    const { importPhotos } = await loadFixture('free');

    await expect(importPhotos('camera')).rejects.toThrow(ProRequiredError);
  });
});

test('a failed attachment leaves no file', async () => {
  const { state, services, importPhotos, listFiles } = await loadFixture();
  const { photos } = await importPhotos('library');
  services.keyValueStorage.isWriteFailing = true;

  await expect(state.attachCitationPhotos(citationId, photos)).rejects.toThrow();

  expect(await listFiles()).toEqual([]);
});

test('a caption can be changed after Pro lapses', async () => {
  const { state, photoId, getPhotos } = await loadFixtureWithPhoto();

  await state.setCaption(citationId, photoId, 'North edge');

  expect(getPhotos()).toMatchObject([{ caption: 'North edge' }]);
});

test('deleting a photo deletes its file', async () => {
  const { state, photoId, getPhotos, listFiles } = await loadFixtureWithPhoto();

  await state.deletePhoto(citationId, photoId);

  expect(getPhotos()).toEqual([]);
  expect(await listFiles()).toEqual([]);
});

test('deleteAllData deletes the owner of an open picker', async () => {
  const fixture = await loadFixture();
  await openPendingCamera(fixture, { citationId });

  await fixture.core.persistence.deleteAllData();

  expect([...fixture.services.keyValueStorage.values.keys()]).not.toContain('pendingPhotoOwner');
});

describe('recoverPendingPhoto', () => {
  /** Opens the camera, then launches a second app instance that has a pending image. */
  async function relaunchBehindCamera(fixture: Fixture, owner: PhotoOwner) {
    await openPendingCamera(fixture, owner);
    const relaunched = await launchApp(fixture.services);
    relaunched.photoCapture.pendingImageCount = 1;
    return relaunched;
  }

  test('attaches the image to its citation', async () => {
    const { state, getPhotos } = await relaunchBehindCamera(await loadFixture(), { citationId });

    await state.recoverPendingPhoto();

    expect(getPhotos()).toMatchObject([{ ownerType: 'citation', ownerId: citationId }]);
  });

  test('adds the image to its draft', async () => {
    const fixture = await loadFixture();
    const route = '/correction/new';
    const values = { action: 'Install anchors', photos: [] };
    await fixture.core.persistence.saveDraft({
      route,
      kind: 'abatement',
      citationId,
      values,
      photoFileNames: [],
    });
    const { state, core, listFiles } = await relaunchBehindCamera(fixture, { draftRoute: route });

    await state.recoverPendingPhoto();

    const [fileName] = await listFiles();
    expect(core.recordStore.getState().drafts).toMatchObject([
      { values: { action: 'Install anchors', photos: [{ fileName }] }, photoFileNames: [fileName] },
    ]);
  });

  test('reports an image whose owner no longer exists', async () => {
    const owner = { draftRoute: '/correction/new' };
    const { state, core, listFiles } = await relaunchBehindCamera(await loadFixture(), owner);

    await state.recoverPendingPhoto();

    expect(core.toastStore.getState().toast).toMatchObject({ kind: 'error' });
    expect(await listFiles()).toEqual([]);
  });

  test('shows nothing when the picker has no pending result', async () => {
    const { state, core, photoCapture } = await relaunchBehindCamera(await loadFixture(), { citationId });
    photoCapture.pendingImageCount = 0;

    await state.recoverPendingPhoto();

    expect(core.toastStore.getState().toast).toBeNull();
  });

  test('ignores a pending result after the picker has returned', async () => {
    const { state, photoCapture, getPhotos } = await loadFixtureWithPhoto();
    photoCapture.pendingImageCount = 1;

    await state.recoverPendingPhoto();

    expect(getPhotos()).toHaveLength(1);
  });
});
