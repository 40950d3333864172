import { screen } from 'expo-router/testing-library';

import type { FakeServices } from '../../dev/fakeServices';
import { createSamplePhotoUri } from '../../dev/samplePhotos';
import type { Photo } from '../../src/domain/model';
import { getCitationRecord } from '../../src/domain/records';
import { buildCitationRecord, buildRecords, createTestId } from '../../dev/builders';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const citationId = createTestId();
const abatementId = createTestId();
const editorUrl = `/correction/${abatementId}`;

interface FixtureOptions {
  url?: string;
  isPro?: boolean;
  photos?: Partial<Photo>[];
  configure?: (services: FakeServices) => unknown;
}

function openRecord({
  url = `/citation/${citationId}`,
  isPro = true,
  photos = [],
  configure,
}: FixtureOptions = {}) {
  const record = buildCitationRecord({ id: citationId }, [{ id: abatementId }], photos);
  return renderApp({
    url,
    isPro,
    records: buildRecords([record]),
    configure(services) {
      for (const { fileName } of record.photos)
        services.files.contents.set(`photos/${fileName}`, createSamplePhotoUri(0));
      configure?.(services);
    },
  });
}

async function addPhotos(sourceLabel = 'Choose from library') {
  await press('Add photo');
  await press(sourceLabel);
}

const listTiles = () => screen.queryAllByRole('button', { name: /^Photo \d+ of/ });
const listStoredPhotos = (app: App) => getCitationRecord(app.getRecords(), citationId).photos;
const listFiles = (app: App) => app.services.files.listFileNames('photos');

describe('on a citation', () => {
  test('several library photos are added and survive a relaunch', async () => {
    const app = await openRecord();

    await addPhotos();
    await app.relaunch(`/citation/${citationId}`);

    expect(listTiles()).toHaveLength(3);
  });

  test('the free tier gets the Paywall', async () => {
    const app = await openRecord({ isPro: false });

    await press('Add photo, Pro');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('Stop keeps the photos imported so far', async () => {
    await openRecord({ configure: ({ photoCapture }) => (photoCapture.delayMilliseconds = 1000) });
    await addPhotos();
    await advanceTime(1000);
    expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();

    await press('Stop');
    await advanceTime(5000);

    expect(listTiles()).toHaveLength(2);
  });

  test.each([
    ['camera', 'Take a photo', 'Camera access is off', 'Choose from library', 3],
    ['library', 'Choose from library', 'Photo access is off', 'Take a photo', 1],
  ] as const)(
    'a denied %s is explained and offers the other source',
    async (source, label, title, otherLabel, tileCount) => {
      await openRecord({ configure: ({ photoCapture }) => (photoCapture.deniedSources = [source]) });
      await addPhotos(label);
      expect(screen.getByText(title)).toBeOnTheScreen();

      await press(otherLabel);

      expect(listTiles()).toHaveLength(tileCount);
    },
  );

  test('a canceled picker changes nothing', async () => {
    const app = await openRecord({ configure: ({ photoCapture }) => (photoCapture.isCanceling = true) });

    await addPhotos();

    expect(listStoredPhotos(app)).toEqual([]);
    expect(screen.queryByText('Adding photos')).toBeNull();
  });

  test('an unreadable image is reported', async () => {
    await openRecord({ configure: ({ photoCapture }) => (photoCapture.unreadableImageCount = 1) });

    await addPhotos();

    expect(screen.getByText("1 photo couldn't be read and wasn't added.")).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    const app = await openRecord();
    app.services.files.isDiskFull = true;

    await addPhotos();

    expect(screen.getByText(/^3 photos couldn't be saved. Free up space/)).toBeOnTheScreen();
  });

  test('a missing file shows a placeholder', async () => {
    await openRecord({
      photos: [{ fileName: 'lost.jpg' }],
      configure: ({ files }) => files.contents.delete('photos/lost.jpg'),
    });

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });

  test('200 photos render a bounded number of tiles, also in the full grid', async () => {
    await openRecord({ photos: Array.from({ length: 200 }, () => ({})) });
    expect(listTiles()).toHaveLength(4);

    await press(/Show all 200 photos/);

    expect(screen.getByText('200 photos')).toBeOnTheScreen();
    expect(listTiles().length).toBeLessThan(40);
  });
});

describe('the viewer, after Pro has lapsed', () => {
  const takenAt = new Date(2025, 6, 1, 14, 5).toISOString();

  async function openViewer() {
    const photos: Partial<Photo>[] = [
      { takenAt, takenAtSource: 'exif' },
      { takenAt, takenAtSource: 'import' },
    ];
    const app = await openRecord({ isPro: false, photos });
    await press('Photo 1 of 2');
    return app;
  }

  test('says whether a date is that of capture or of import', async () => {
    await openViewer();
    expect(screen.getByText('Taken Jul 1, 2025 at 2:05 PM')).toBeOnTheScreen();

    await press('Next photo');

    expect(screen.getByText('Added Jul 1, 2025 at 2:05 PM')).toBeOnTheScreen();
  });

  test('saves a caption', async () => {
    const app = await openViewer();

    await press('Add a caption');
    await typeText('Caption', ' North edge ');
    await press('Save caption');

    expect(listStoredPhotos(app)).toMatchObject([{ caption: 'North edge' }, { caption: '' }]);
  });

  test('asks before discarding a typed caption', async () => {
    await openViewer();
    await press('Add a caption');
    await typeText('Caption', 'North edge');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes the last photo after confirmation and shows the previous one', async () => {
    const app = await openViewer();
    await press('Next photo');

    await press('Delete photo');
    await press('Delete');

    expect(screen.getByRole('heading', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(await listFiles(app)).toHaveLength(1);
  });
});

describe('in the abatement editor', () => {
  test('Save attaches the added photos to the abatement', async () => {
    const app = await openRecord({ url: editorUrl });
    await addPhotos('Take a photo');

    await press('Save');

    expect(listStoredPhotos(app)).toMatchObject([{ ownerType: 'abatement', ownerId: abatementId }]);
    expect(await listFiles(app)).toHaveLength(1);
  });

  test('Stop covers the form until the imported photos are in it', async () => {
    await openRecord({
      url: editorUrl,
      configure: ({ photoCapture }) => (photoCapture.delayMilliseconds = 1000),
    });
    await addPhotos();

    await press('Stop');

    expect(screen.getByText('Adding photos')).toBeOnTheScreen();
  });

  test('discarding deletes the added files and keeps the saved one', async () => {
    const photos: Partial<Photo>[] = [
      { ownerType: 'abatement', ownerId: abatementId, fileName: 'saved.jpg' },
    ];
    const app = await openRecord({ url: editorUrl, photos });
    await addPhotos();

    await press('Close');
    await press('Discard');
    await advanceTime(1000);

    expect(await listFiles(app)).toEqual(['saved.jpg']);
  });

  test('the input and the photo survive Android ending the app behind the camera', async () => {
    const app = await openRecord({ url: editorUrl });
    app.services.photoCapture.pickImages = () => new Promise(() => undefined);
    await typeText('Proof note', 'Invoice 4417');
    await addPhotos('Take a photo');
    app.services.photoCapture.pendingImageCount = 1;

    await app.relaunch();
    await press('Continue');

    expect(screen.getByDisplayValue('Invoice 4417')).toBeOnTheScreen();
    expect(listTiles()).toHaveLength(1);
  });
});
