declare global {
  /** Set it in the console, or from a test, to make every write fail as on a full device. */
  var isStorageFull: boolean | undefined;
}

/** Wraps a function that writes to the device so that it obeys `isStorageFull`. */
export function injectStorageFault<Args extends unknown[], Result>(
  write: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return async (...args) => {
    if (globalThis.isStorageFull) throw new Error('Write failed: isStorageFull is set');
    return write(...args);
  };
}
