type Cleanup = () => Promise<void>;

const cleanups: Cleanup[] = [];

/** Runs cleanup when the current test ends. */
export function addTestCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

// This file is in setupFilesAfterEnv so that its hook precedes Testing Library's. That one yields to the event loop
// before it unmounts, which lets a navigator's animation timer update state outside act().
afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));
