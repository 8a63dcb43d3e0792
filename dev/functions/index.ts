import { createFunctions } from "../../functions/src/createFunctions";
import { createDevFunctionServices } from "./services";

export = createFunctions(createDevFunctionServices());
