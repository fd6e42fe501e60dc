/** Writes wait here, in order, until the repository has confirmed them. */
export function createOutbox() {
  let waiting = [];
  let sending = null;

  async function sendAll() {
    while (waiting.length > 0) {
      const [write] = waiting;
      await write();
      waiting = waiting.filter((other) => other !== write);
    }
  }

  return {
    add(write) {
      waiting.push(write);
    },
    addFirst(write) {
      waiting.unshift(write);
    },
    discardAll() {
      waiting = [];
    },
    /** Stops at the first failure, and keeps that write for the next flush. */
    flush() {
      sending ??= sendAll().finally(() => {
        sending = null;
      });
      return sending;
    },
  };
}
