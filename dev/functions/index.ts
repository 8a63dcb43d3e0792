import { onCall } from "firebase-functions/https";
import { createFunctions } from "../../functions/src/createFunctions";
import { restoreTestDevice } from "./restoreTestDevice";
import { createDevFunctionServices } from "./services";

export = {
  ...createFunctions(createDevFunctionServices()),
  restoreTestDevice,
  /** The baseline of the benchmarks of callables. */
  doNothing: onCall(() => null),
};
