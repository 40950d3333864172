import { z } from 'zod';

import type { KeyValueStorage } from '../services/keyValueStorage';
import { decodeValue } from './encoding';

/** Exists only while a picker is open. It holds no user data, so it has no rollback and no recovery copy. */
const PENDING_PHOTO_OWNER_KEY = 'pendingPhotoOwner';

const photoOwnerSchema = z.union([
  z.object({ citationId: z.string() }),
  z.object({ draftRoute: z.string() }),
]);

/** A saved citation, or the draft of an editor that keeps its photos in `values.photos`. */
export type PhotoOwner = z.infer<typeof photoOwnerSchema>;

export function savePendingPhotoOwner(storage: KeyValueStorage, owner: PhotoOwner): Promise<void> {
  return storage.multiSet([[PENDING_PHOTO_OWNER_KEY, JSON.stringify(owner)]]);
}

export async function loadPendingPhotoOwner(storage: KeyValueStorage): Promise<PhotoOwner | undefined> {
  const [entry] = await storage.multiGet([PENDING_PHOTO_OWNER_KEY]);
  return decodeValue(entry?.[1] ?? null, photoOwnerSchema);
}

/** Never rejects: a leftover owner is harmless, because the next picker overwrites it. */
export function deletePendingPhotoOwner(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([PENDING_PHOTO_OWNER_KEY]).catch(() => undefined);
}
