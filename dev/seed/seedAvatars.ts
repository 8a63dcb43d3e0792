import { createAvatar } from "@dicebear/core";
import * as lorelei from "@dicebear/lorelei";
import { firestore } from "../../functions/src/core/firebase";
import { BLUE, LILAC, LIME, YELLOW } from "./pictures/drawing";
import { uploadSeedSvg } from "./seedMedia";

const ROSE = "#FFA9C9";

type Features = Omit<lorelei.Options, "hair">;
type Hair = NonNullable<lorelei.Options["hair"]>[number];

const GLASSES: Features = { glassesProbability: 100, glasses: ["variant03"] };
const BEARD: Features = { beardProbability: 100 };
const FRECKLES: Features = { frecklesProbability: 100 };
const EARRINGS: Features = { earringsProbability: 100 };

/** `finn` has none, and shows his initial. */
const AVATARS: [handle: string, hair: Hair, background: string, features?: Features][] = [
  ["maya", "variant19", BLUE],
  ["tomas", "variant05", LILAC],
  ["priya", "variant35", YELLOW, EARRINGS],
  ["jonas", "variant04", LIME, GLASSES],
  ["amara", "variant26", ROSE, EARRINGS],
  ["liwei", "variant43", BLUE],
  ["sofia", "variant24", ROSE],
  ["omar", "variant03", LILAC, BEARD],
  ["chloe", "variant13", LIME, FRECKLES],
  ["kwame", "variant39", YELLOW],
  ["hana", "variant46", LIME],
  ["noah", "variant08", BLUE, FRECKLES],
  ["zara", "variant15", LILAC, GLASSES],
  ["felix", "variant37", ROSE],
  ["ines", "variant42", YELLOW],
  ["dev", "variant09", BLUE, BEARD],
  ["ruth", "variant14", LILAC, GLASSES],
  ["elena", "variant31", BLUE, FRECKLES],
  ["marcus", "variant02", YELLOW, GLASSES],
];

/** The Lorelei style by Lisa Wischofsky (CC0), limited to its friendly expressions. */
function drawAvatar(handle: string, hair: Hair, background: string, features?: Features): string {
  return createAvatar(lorelei, {
    seed: handle,
    size: 384,
    scale: 108,
    translateY: 7,
    backgroundColor: [background.slice(1)],
    hair: [hair],
    eyes: ["variant04", "variant06", "variant11", "variant14", "variant21", "variant23"],
    eyebrows: ["variant05", "variant07", "variant09"],
    mouth: ["happy01", "happy02", "happy05", "happy06"],
    beardProbability: 0,
    glassesProbability: 0,
    hairAccessoriesProbability: 0,
    ...features,
  }).toString();
}

export async function seedAvatars(): Promise<void> {
  await Promise.all(
    AVATARS.map(async (row) => {
      const [handle] = row;
      const avatar = await uploadSeedSvg(handle, drawAvatar(...row));
      await firestore.doc(`users/${handle}`).update({ avatar });
    }),
  );
}
