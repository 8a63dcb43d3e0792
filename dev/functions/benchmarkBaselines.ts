import { onCall } from "firebase-functions/https";

export const benchmarkBaselines = { doNothing: onCall(() => null) };
