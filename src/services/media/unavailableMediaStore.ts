import { Failure } from "@domain/failure";
import type { MediaStore } from "./MediaServices";

async function refuseRequest(): Promise<never> {
  throw new Failure("unavailable", "EXPO_PUBLIC_MEDIA_URL is not configured");
}

/** The store of a build that has no media storage. */
export const unavailableMediaStore: MediaStore = {
  upload: refuseRequest,
  getUrl: refuseRequest,
  remove: refuseRequest,
};
