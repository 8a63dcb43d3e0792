type Cleanup = () => unknown;

const testCleanups: Cleanup[] = [];
const fileCleanups: Cleanup[] = [];

async function runInReverse(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

/** Runs `cleanup` after the current test. */
export function addCleanup(cleanup: Cleanup): void {
  testCleanups.push(cleanup);
}

/** Runs `cleanup` after the last test of the current file. */
export function addFileCleanup(cleanup: Cleanup): void {
  fileCleanups.push(cleanup);
}

export function runCleanups(): Promise<void> {
  return runInReverse(testCleanups);
}

export function runFileCleanups(): Promise<void> {
  return runInReverse(fileCleanups);
}
