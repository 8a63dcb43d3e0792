import { firestore } from "../../functions/src/core/firebase";
import { createFunctions } from "../../functions/src/createFunctions";
import { retryClosedTransactions } from "../backend/retryClosedTransactions";
import { benchmarkBaselines } from "./benchmarkBaselines";
import { restoreTestDevice } from "./restoreTestDevice";
import { createDevFunctionServices } from "./services";

retryClosedTransactions(firestore);

export = {
  ...createFunctions(createDevFunctionServices()),
  restoreTestDevice,
  ...benchmarkBaselines,
};
