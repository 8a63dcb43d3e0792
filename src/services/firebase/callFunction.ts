import { httpsCallable, type HttpsCallableOptions } from "firebase/functions";
import { z } from "zod";
import type { CallableContract } from "@domain/callable";
import type { FirebaseClients } from "./clients";

/** Calls a Function by its contract. Read a rejection with `getFailureReason`. */
export async function callFunction<Contract extends CallableContract>(
  firebase: FirebaseClients,
  contract: Contract,
  input: z.input<Contract["input"]>,
  options?: HttpsCallableOptions,
): Promise<z.output<Contract["output"]>> {
  const result = await httpsCallable(firebase.functions, contract.name, options)(input);
  return z.parse<Contract["output"]>(contract.output, result.data);
}
