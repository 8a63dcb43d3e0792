import { z } from "zod";
import { parseSettings, requiredTextSchema, tlsUrlSchema } from "@domain/config";

const appConfigSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_MEDIA_URL: tlsUrlSchema.optional(),
});

/** Validates every setting of the release app. */
export function loadAppConfig() {
  // Expo inlines a variable only where its full name is written out.
  return parseSettings(appConfigSchema, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_MEDIA_URL: process.env.EXPO_PUBLIC_MEDIA_URL,
  });
}
