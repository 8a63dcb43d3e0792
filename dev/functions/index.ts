import { createFunctions } from "../../functions/src/createFunctions";
import { benchmarkBaselines } from "./benchmarkBaselines";
import { restoreTestDevice } from "./restoreTestDevice";
import { createDevFunctionServices } from "./services";

export = {
  ...createFunctions(createDevFunctionServices()),
  restoreTestDevice,
  ...benchmarkBaselines,
};
