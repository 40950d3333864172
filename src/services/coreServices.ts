import type { Clock } from './clock';
import type { Files } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { Lifecycle } from './lifecycle';

/** The services that the record, clock and toast stores need. */
export interface CoreServices {
  clock: Clock;
  createId: () => string;
  files: Files;
  keyValueStorage: KeyValueStorage;
  lifecycle: Lifecycle;
}
