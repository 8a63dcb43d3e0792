import fc from "fast-check";
import type { StagedMedia } from "@/services/media/stagedMedia";
import { createTestMediaReference } from "../../../test/support/mediaFactories";
import { selectPostMedia } from "./draft";

const candidateLists = fc
  .array(fc.constantFrom("photo", "video"), { minLength: 1, maxLength: 20, size: "max" })
  .map((kinds) =>
    kinds.map((kind, index): StagedMedia => ({
      ...createTestMediaReference({ userId: "maya" }, { kind }),
      id: String(index),
    })),
  );

it("selects up to ten photos or one video from any selection", () => {
  fc.assert(
    fc.property(candidateLists, (candidates) => {
      const kinds = selectPostMedia(candidates).map(({ kind }) => kind);

      expect(kinds.join("")).toMatch(/^((photo){1,10}|video)$/);
    }),
    { seed: 1 },
  );
});

it("leaves a selection that already fits unchanged", () => {
  fc.assert(
    fc.property(candidateLists.map(selectPostMedia), (media) => {
      expect(selectPostMedia(media)).toEqual(media);
    }),
    { seed: 1 },
  );
});
