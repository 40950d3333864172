import { Dimensions } from 'react-native';

import { buildEntitlementCache } from '../src/domain/entitlement';
import { toLocalInstant, toLocalIsoDate } from '../src/domain/isoDate';
import { createBrowserMap } from './browserStorage';
import { createFakeCoreServices, type FakeCoreServices } from './coreServices.fake';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createFakeFiles } from './files.fake';
import { createFakeKeyValueStorage } from './keyValueStorage.fake';
import { applyFakeSettings, loadPreviewParameters } from './previewParameters';
import { createSamplePhotoUri } from './samplePhotos';
import { buildScenario, isLargeScenario } from './scenarios';
import { seedStorage } from './seedStorage';

declare global {
  interface Window {
    /** The fakes of the running preview, for browser tests and the console. */
    fakeServices: FakeServices;
  }
}

/** Without parameters the data lasts as on a phone. With them it lasts for the tab, or for the page when large. */
function createPreviewCoreServices(parameters: URLSearchParams): FakeCoreServices {
  const today = parameters.get('today');
  const core = createFakeCoreServices(today === null ? new Date() : toLocalInstant(today));
  if (isLargeScenario(parameters.get('scenario'))) return core;
  const storage = parameters.toString() === '' ? localStorage : sessionStorage;
  return {
    ...core,
    keyValueStorage: createFakeKeyValueStorage(createBrowserMap(storage, 'value:', () => true)),
    files: createFakeFiles(createBrowserMap(storage, 'file:', (path) => !path.startsWith('exports/'))),
  };
}

function seedScenario(core: FakeCoreServices, parameters: URLSearchParams): void {
  // The launch benchmark subtracts this measure, since a phone does not generate its records.
  const start = performance.now();
  const now = core.clock.getNow();
  const records = buildScenario(parameters.get('scenario') ?? 'empty', toLocalIsoDate(now));
  const entitlementCache =
    parameters.get('entitlement') === 'pro' && buildEntitlementCache('pro', now.toISOString());
  seedStorage(core, records, { lockEnabled: parameters.get('lock') === 'on', ...entitlementCache });
  [...records.citationRecords.values()]
    .flatMap(({ photos }) => photos)
    .forEach(({ fileName }, index) =>
      core.files.contents.set(`photos/${fileName}`, createSamplePhotoUri(index)),
    );
  performance.measure('seed', { start });
}

/** Makes layouts see `fontScale`. The screenshots enlarge the text itself, which a browser does not scale. */
function reportFontScale(fontScale: number): void {
  const updateDimensions = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', updateDimensions);
  updateDimensions();
}

/** Returns the fakes of the browser preview, in the state that the URL parameters ask for. */
export function createPreviewServices(): FakeServices {
  const parameters = loadPreviewParameters();
  const core = createPreviewCoreServices(parameters);
  const isStorageEmpty = [...core.keyValueStorage.values.keys()].length === 0;
  if (isStorageEmpty && parameters.toString() !== '') seedScenario(core, parameters);

  const services = createFakeServices(core);
  applyFakeSettings(services, parameters);
  document.addEventListener('visibilitychange', () =>
    core.lifecycle.setStatus(document.hidden ? 'background' : 'active'),
  );
  reportFontScale(Number(parameters.get('fontScale') ?? 1));
  window.fakeServices = services;
  return services;
}
