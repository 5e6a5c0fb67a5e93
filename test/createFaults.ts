/** `save` writes profiles and settings; `saveDraft` writes the draft table. */
export type FakeOperation =
  | 'load'
  | 'save'
  | 'saveDraft'
  | 'print'
  | 'share'
  | 'mail'
  | 'checkMail'
  | 'writeFile'
  | 'moveFile'
  | 'listFiles'
  | 'deleteFile'
  | 'pickFile'
  | 'readFile';

export type Faults = ReturnType<typeof createFaults>;

export function createFaults() {
  const faults = new Map<FakeOperation, { wait: () => Promise<void>; release?: () => void }>();

  return {
    /** Every call of `operation` rejects until `clear`. */
    fail(operation: FakeOperation, error = new Error(`Injected failure of ${operation}`)) {
      faults.set(operation, { wait: () => Promise.reject(error) });
    },
    /** Every call of `operation` stays pending until `clear`, and then succeeds. */
    hang(operation: FakeOperation) {
      let release;
      const pending = new Promise<void>((resolve) => (release = resolve));
      faults.set(operation, { wait: () => pending, release });
    },
    clear(operation: FakeOperation) {
      faults.get(operation)?.release?.();
      faults.delete(operation);
    },
    /** Awaited by a fake at the start of `operation`. */
    async apply(operation: FakeOperation) {
      await faults.get(operation)?.wait();
    },
  };
}
