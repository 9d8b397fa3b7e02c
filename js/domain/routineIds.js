// Derived ids let two offline devices create the same record. The server verifies them in `routine/ids.py`.
// UUIDv5 is slow without a JIT compiler: derive an id only to write a record, never to look one up.
import {v5 as createNameBasedUuid} from 'uuid';

export function createCheckId(homeProductId, day, slot) {
  return createNameBasedUuid(`${day}:${slot}`, homeProductId);
}

export function createReminderId(userId, slot) {
  return createNameBasedUuid(slot, userId);
}
