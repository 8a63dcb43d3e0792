import { firestore } from "../../functions/src/core/firebase";
import { uploadSeedPicture, type SeedPictureName } from "./seedMedia";

const PROFILES: [handle: string, cover: SeedPictureName, links: string[]][] = [
  ["maya", "towerDay", ["https://maya.example", "https://climb.example"]],
  ["tomas", "rooftop", ["https://notes.example/tomas"]],
  ["priya", "towerDusk", ["https://priyabuilds.example", "https://studio.example"]],
  ["jonas", "nightSky", ["https://telescope.northfield.example"]],
  ["amara", "library", []],
  ["liwei", "noodles", []],
  ["sofia", "lake", ["https://sofiapaints.example"]],
  ["kwame", "concert", ["https://flat12band.example"]],
  ["hana", "greenhouse", []],
  ["noah", "court", []],
  ["elena", "lake", []],
];

export async function seedProfiles(): Promise<void> {
  await Promise.all([
    ...PROFILES.map(async ([handle, pictureName, links]) => {
      const cover = await uploadSeedPicture(handle, pictureName);
      await firestore.doc(`profiles/${handle}`).update({ cover, links });
    }),
    firestore.doc("users/ines").update({ profileVisibility: "friends" }),
    firestore.doc("users/ruth").update({ profileVisibility: "private" }),
  ]);
}
