import fc from "fast-check";
import { listSearchPrefixes, splitSearchWords } from "./search";

it.each([
  ["Inês CARVALHO", ["ines", "carvalho"]],
  ["Łukasz Sørensen-Weiß", ["lukasz", "sorensen", "weiss"]],
  ["İpek O’Brien", ["ipek", "obrien"]],
  ["@maya_c", ["maya", "c"]],
])("splits %j into %j", (text, expectedWords) => {
  expect(splitSearchWords(text)).toEqual(expectedWords);
});

it("indexes every word of any beginning of a name", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.nat(12), (name, typedCount) => {
      const prefixes = listSearchPrefixes(name);
      const typedText = [...name].slice(0, typedCount).join("");
      return splitSearchWords(typedText).every((word) => prefixes.includes(word));
    }),
    { seed: 7 },
  );
});
