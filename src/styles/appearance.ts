import { z } from "zod";
import { createStore } from "zustand/vanilla";

export const appearanceSchema = z.enum(["system", "light", "dark"]);
export type Appearance = z.infer<typeof appearanceSchema>;

export const appearanceStore = createStore<{ appearance: Appearance }>(() => ({
  appearance: "system",
}));
