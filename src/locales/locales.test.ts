import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { i18n } from "./i18n";

/** Each key's path with the names of its placeholders, such as `common.validation.tooLong(maxLength)`. */
function listSignatures(node, path = "") {
  if (typeof node === "string") {
    const placeholders = new Set([...node.matchAll(/{{(\w+)/g)].map((match) => match[1]));
    // A singular form may spell its count out.
    placeholders.delete("count");
    return [`${path}(${[...placeholders].sort()})`];
  }
  return Object.entries(node).flatMap(([key, child]) => listSignatures(child, `${path}.${key}`));
}

it.each([
  ["Spanish", es],
  ["French", fr],
])("has the same keys and placeholders in %s as in English", (_language, resources) => {
  expect(listSignatures(resources).sort()).toEqual(listSignatures(en).sort());
});

it.each(["<b>hi</b>", "{{maxLength}}", "$t(offline)"])("inserts %s as typed", (text) => {
  expect(i18n.t("validation.tooLong", { maxLength: text })).toBe(
    `Use ${text} characters or fewer.`,
  );
});
