/** Shares one listener among its users. */
interface Retainer {
  /** Listens for as long as anyone retains it. Returns the release function. */
  retain(): () => void;
  /** Starts the listener again, if anyone retains it. */
  reload(): void;
}

/** `startListening` must first stop a listener that is already running. */
export function createRetainer(startListening: () => void, stopListening: () => void): Retainer {
  let retainCount = 0;
  return {
    retain() {
      retainCount += 1;
      if (retainCount === 1) startListening();
      return () => {
        retainCount -= 1;
        if (retainCount === 0) stopListening();
      };
    },
    reload() {
      if (retainCount > 0) startListening();
    },
  };
}
