import { createFakeCoreServices, type FakeCoreServices } from '../../dev/coreServices.fake';
import { seedStorage } from '../../dev/seedStorage';
import type { CitationRecord } from '../../src/domain/model';
import type { RecordOperation, Records } from '../../src/domain/records';
import { createRepository } from '../../src/storage/repository';

export function createSeededServices(records: Records): FakeCoreServices {
  const services = createFakeCoreServices();
  seedStorage(services, records);
  return services;
}

/** Loads and repairs, as a launch does. Returns the repository with the loaded data. */
export async function openRepository({ keyValueStorage, files }: FakeCoreServices) {
  const repository = createRepository(keyValueStorage, files);
  const data = await repository.load();
  await repository.repair();
  return { repository, ...data };
}

/** Returns the operation that stores `record` with a new objection. */
export function buildEdit(record: CitationRecord, objection = 'Edited'): RecordOperation {
  return { type: 'putCitation', record: { ...record, citation: { ...record.citation, objection } } };
}
