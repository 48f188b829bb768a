/** Shared by the fake key-value store and the fake file store, which call checkStep before each change. */
export function createStorageFaults() {
  const faults = {
    /** While true, steps that need space fail. Removing and moving still work. */
    isStorageFull: false,
    /** Called with { operation: "write" | "move" | "remove", target } before each step. Throw to fail the step. */
    onStep: (_step) => {},
    /** Lets `writeCount` more writes succeed, then sets isStorageFull. */
    fillStorageAfter(writeCount) {
      let remainingWriteCount = writeCount;
      faults.onStep = ({ operation }) => {
        if (operation === "write" && remainingWriteCount-- === 0) {
          faults.isStorageFull = true;
        }
      };
    },
    checkStep(operation, target) {
      faults.onStep({ operation, target });
      if (faults.isStorageFull && operation === "write") {
        throw new Error(`No space left on device for ${target}`);
      }
    },
  };
  return faults;
}
