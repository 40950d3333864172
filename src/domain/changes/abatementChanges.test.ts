import {
  buildAbatement,
  buildChangeContext,
  buildCitationRecord,
  buildPhoto,
  buildRecords,
  createTestId,
} from '../../../dev/builders';
import type { Abatement, Citation } from '../model';
import { removeDuplicateAbatements } from '../recordRepair';
import { applyOperations, findAbatement, getCitationRecord, type Records } from '../records';
import {
  type AbatementInput,
  buildAbatementDeletion,
  buildAbatementSave,
  buildAbatementCompletion,
} from './abatementChanges';

const context = buildChangeContext({ today: '2025-07-09', now: '2025-07-09T16:00:00.000Z' });

function buildFixture(overrides: Partial<Abatement> = {}, citationOverrides: Partial<Citation> = {}) {
  const id = createTestId();
  const citationPhoto = { id: createTestId() };
  const abatementPhoto = buildPhoto({ ownerType: 'abatement', ownerId: id });
  const source = buildCitationRecord(
    citationOverrides,
    [{ id, ...overrides }],
    [citationPhoto, abatementPhoto],
  );
  const destination = buildCitationRecord();
  const input: AbatementInput = {
    ...buildAbatement({ id, citationId: source.citation.id, ...overrides }),
    photos: [abatementPhoto],
  };
  return {
    records: buildRecords([source, destination]),
    input,
    sourceId: source.citation.id,
    destinationId: destination.citation.id,
    citationPhotoId: citationPhoto.id,
  };
}

function applySave(records: Records, input: AbatementInput) {
  return applyOperations(records, buildAbatementSave(records, input, context));
}

function getSavedAbatement(records: Records, input: AbatementInput) {
  return findAbatement(applySave(records, input), input.id)?.abatement;
}

describe('buildAbatementSave', () => {
  test('creates one abatement when the same input is saved twice', () => {
    const { records, input, destinationId } = buildFixture();
    const newInput = { ...input, id: createTestId(), citationId: destinationId, photos: [] };

    const result = applySave(applySave(records, newInput), newInput);

    expect(getCitationRecord(result, destinationId).abatements).toHaveLength(1);
  });

  test('keeps createdAt on an edit', () => {
    const { records, input } = buildFixture({ createdAt: '2025-07-01T10:00:00.000Z' });

    expect(getSavedAbatement(records, input)).toMatchObject({
      createdAt: '2025-07-01T10:00:00.000Z',
      updatedAt: context.now,
    });
  });

  test('replaces the photos of the abatement and keeps those of the citation', () => {
    const { records, input, sourceId, citationPhotoId } = buildFixture();
    const newPhoto = buildPhoto();

    const result = applySave(records, { ...input, photos: [newPhoto] });

    expect(getCitationRecord(result, sourceId).photos).toMatchObject([
      { id: citationPhotoId, ownerType: 'citation' },
      { id: newPhoto.id, ownerType: 'abatement', ownerId: input.id },
    ]);
  });

  test('moves the abatement and its photos to another citation', () => {
    const { records, input, sourceId, destinationId, citationPhotoId } = buildFixture();

    const result = applySave(records, { ...input, citationId: destinationId });

    expect(getCitationRecord(result, sourceId)).toMatchObject({
      abatements: [],
      photos: [{ id: citationPhotoId }],
    });
    expect(getCitationRecord(result, destinationId)).toMatchObject({
      abatements: [{ id: input.id }],
      photos: input.photos,
    });
  });

  test('an interrupted move resolves to the destination after the clock was set back', () => {
    const { records, input, destinationId } = buildFixture({ updatedAt: '2025-08-01T00:00:00.000Z' });
    const operations = buildAbatementSave(records, { ...input, citationId: destinationId }, context);
    const interrupted = applyOperations(records, operations.slice(0, 1));

    const repaired = applyOperations(interrupted, removeDuplicateAbatements(interrupted));

    expect(findAbatement(repaired, input.id)?.abatement.citationId).toBe(destinationId);
  });

  test.each([
    ['passed', null, '2025-07-09'],
    ['failed', '2025-07-03', '2025-07-03'],
    ['pending', '2025-07-03', null],
  ] as const)('stores result %s with reinspectedOn %s as %s', (reinspection, reinspectedOn, expected) => {
    const { records, input } = buildFixture({ reinspection, reinspectedOn });

    expect(getSavedAbatement(records, input)?.reinspectedOn).toBe(expected);
  });

  test.each([
    ['violation', true],
    ['penalty', false],
  ] as const)('under a filed contest of the %s, stores isSuspended as %s', (scope, expected) => {
    const { records, input } = buildFixture(
      { isSuspended: true },
      { contestStatus: 'filed', contestScope: [scope] },
    );

    expect(getSavedAbatement(records, input)?.isSuspended).toBe(expected);
  });

  test('rejects a future completedOn', () => {
    const { records, input } = buildFixture();

    expect(() => applySave(records, { ...input, completedOn: '2025-07-10' })).toThrow(RangeError);
  });
});

describe('buildAbatementCompletion', () => {
  function applyCompletion(records: Records, abatementId: string, completedOn: string | null) {
    const operations = buildAbatementCompletion(records, abatementId, completedOn, context);
    return findAbatement(applyOperations(records, operations), abatementId)?.abatement;
  }

  test('sets completedOn', () => {
    const { records, input } = buildFixture();

    expect(applyCompletion(records, input.id, '2025-07-09')?.completedOn).toBe('2025-07-09');
  });

  test('a reopened abatement no longer counts as corrected during inspection', () => {
    const { records, input } = buildFixture({ completedOn: '2025-06-20', correctedDuringInspection: true });

    expect(applyCompletion(records, input.id, null)).toMatchObject({
      completedOn: null,
      correctedDuringInspection: false,
    });
  });

  test('rejects a future completedOn', () => {
    const { records, input } = buildFixture();

    expect(() => applyCompletion(records, input.id, '2025-07-10')).toThrow(RangeError);
  });
});

describe('buildAbatementDeletion', () => {
  test('removes the abatement and only its photos', () => {
    const { records, input, sourceId, citationPhotoId } = buildFixture();

    const result = applyOperations(records, buildAbatementDeletion(records, input.id));

    expect(getCitationRecord(result, sourceId)).toMatchObject({
      abatements: [],
      photos: [{ id: citationPhotoId }],
    });
  });

  test('returns no operation for an unknown id', () => {
    expect(buildAbatementDeletion(buildFixture().records, createTestId())).toEqual([]);
  });
});
