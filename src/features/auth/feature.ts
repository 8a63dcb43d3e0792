import type { Feature } from "@/navigation/routes";

export const authFeature: Feature = { screens: {} };
