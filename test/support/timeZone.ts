import { runInThisContext } from "node:vm";

/** Sets the phone's time zone for one test file. Call it before anything formats a date. */
export function setPhoneTimeZone(timeZone: string): void {
  // Jest gives a test a copy of `process.env`, and only the real one changes Node's time zone.
  const environment: NodeJS.ProcessEnv = runInThisContext("process.env");
  const previousTimeZone = environment.TZ;
  beforeAll(() => {
    environment.TZ = timeZone;
  });
  afterAll(() => {
    if (previousTimeZone === undefined) delete environment.TZ;
    else environment.TZ = previousTimeZone;
  });
}
