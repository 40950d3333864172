import {
  buildAbatement,
  buildCitationRecord,
  buildPhoto,
  buildRecords,
  createTestId,
} from '../../dev/builders';
import { loadCoreState } from '../../tests/support/coreState';
import type { Entitlement } from '../domain/model';
import { ProRequiredError } from '../domain/planLimits';
import { findAbatement } from '../domain/records';
import { createAbatementActions } from './abatements';

async function loadFixture(entitlement: Entitlement) {
  const id = createTestId();
  const photo = buildPhoto({ ownerType: 'abatement', ownerId: id });
  const source = buildCitationRecord({}, [{ id }], [photo]);
  const destination = buildCitationRecord();
  const { core, services } = await loadCoreState({ records: buildRecords([source, destination]) });
  await services.files.writeText('photos', photo.fileName, 'jpeg');
  return {
    actions: createAbatementActions(core, { getEntitlement: () => entitlement }),
    input: { ...buildAbatement({ id, citationId: source.citation.id }), photos: [photo] },
    destinationId: destination.citation.id,
    findStored: () => findAbatement(core.recordStore.getState().records, id),
    hasPhotoFile: () => services.files.hasFile('photos', photo.fileName),
  };
}

test('the free tier cannot add a photo', async () => {
  const { actions, input } = await loadFixture('free');

  await expect(actions.saveAbatement({ ...input, photos: [buildPhoto()] })).rejects.toThrow(ProRequiredError);
});

test('Pro can add a photo', async () => {
  const { actions, input, findStored } = await loadFixture('pro');

  await actions.saveAbatement({ ...input, photos: [...input.photos, buildPhoto()] });

  expect(findStored()?.record.photos).toHaveLength(2);
});

test('the free tier can move an abatement that has photos, which keeps their files', async () => {
  const { actions, input, destinationId, findStored, hasPhotoFile } = await loadFixture('free');

  await actions.saveAbatement({ ...input, citationId: destinationId });

  expect(findStored()?.record.citation.id).toBe(destinationId);
  expect(hasPhotoFile()).toBe(true);
});

test('saving without a photo deletes its file', async () => {
  const { actions, input, hasPhotoFile } = await loadFixture('free');

  await actions.saveAbatement({ ...input, photos: [] });

  expect(hasPhotoFile()).toBe(false);
});

test('deleting an abatement deletes its photo files', async () => {
  const { actions, input, findStored, hasPhotoFile } = await loadFixture('free');

  await actions.deleteAbatement(input.id);

  expect(findStored()).toBeUndefined();
  expect(hasPhotoFile()).toBe(false);
});
