import { join } from "node:path";
import type { MediaMimeType, MediaReference } from "@domain/media/mediaReference";
import { createDataUri } from "../media/nodeUris";
import { uploadAsOwner } from "../media/uploadAsOwner";
import {
  drawCafe,
  drawClimbingWall,
  drawConcert,
  drawGreenhouse,
  drawLibrary,
  drawNoodles,
} from "./pictures/indoors";
import {
  drawCourt,
  drawLake,
  drawNightSky,
  drawRooftop,
  drawTowerAtDusk,
  drawTowerAtNight,
  drawTowerByDay,
} from "./pictures/outdoors";

/** `towerDay`, `lake`, `rooftop` and `noodles` are 8:5. The others are 4:5. */
const PICTURES = {
  towerDusk: drawTowerAtDusk,
  towerNight: drawTowerAtNight,
  towerDay: drawTowerByDay,
  lake: drawLake,
  rooftop: drawRooftop,
  noodles: drawNoodles,
  nightSky: drawNightSky,
  court: drawCourt,
  library: drawLibrary,
  cafe: drawCafe,
  concert: drawConcert,
  greenhouse: drawGreenhouse,
  climbingWall: drawClimbingWall,
};
export type SeedPictureName = keyof typeof PICTURES;

/** Each clip in assets/ shows the picture of the same name, with its `phase` going from 0 to 1. */
const VIDEO_DURATIONS_SEC = { concert: 8, court: 6 };

function createSvgUri(svg: string): string {
  return createDataUri(Buffer.from(svg));
}

export function uploadSeedSvg(ownerId: string, svg: string): Promise<MediaReference> {
  return uploadAsOwner(ownerId, { kind: "photo", uri: createSvgUri(svg), byteCount: svg.length });
}

export function uploadSeedPicture(ownerId: string, name: SeedPictureName): Promise<MediaReference> {
  return uploadSeedSvg(ownerId, PICTURES[name]());
}

export function uploadSeedVideo(
  ownerId: string,
  name: keyof typeof VIDEO_DURATIONS_SEC = "concert",
): Promise<MediaReference> {
  const uri = join(__dirname, "assets", `${name}.mp4`);
  return uploadAsOwner(
    ownerId,
    { kind: "video", uri, byteCount: 0, durationSec: VIDEO_DURATIONS_SEC[name] },
    { createVideoThumbnail: async () => createSvgUri(PICTURES[name]()) },
  );
}

export function uploadSeedVoice(
  ownerId: string,
  path: string,
  mimeType: MediaMimeType,
  durationSec: number,
): Promise<MediaReference> {
  return uploadAsOwner(ownerId, { kind: "voice", uri: path, mimeType, durationSec });
}
