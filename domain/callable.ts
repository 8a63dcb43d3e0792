import type { z } from "zod";

/** The name, input and output of one callable Function. The app and the server share it. */
export interface CallableContract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
}

export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
): CallableContract<Input, Output> {
  return contract;
}
