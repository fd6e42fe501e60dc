/** Stored values that cannot be read. They stay untouched until the learner sets them aside. */
export class DamagedDataError extends Error {
  constructor(keys) {
    super(`Unreadable: ${keys.join(', ')}`);
    this.keys = keys;
  }
}

export class NewerFormatError extends Error {}

export class SlowStoreError extends Error {}
