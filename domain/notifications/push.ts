import { z } from "zod";

/** A device's address at its platform's push service. */
export const pushTokenSchema = z.object({
  platform: z.enum(["ios", "android"]),
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** The sound of an incoming call. The expo-notifications config plugin bundles the file. */
export const RINGTONE_FILE_NAME = "ringtone.wav";
