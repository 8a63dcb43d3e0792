import { handleSchema } from "./handle";

it("reads a handle without its spaces, capitals and @", () => {
  expect(handleSchema.parse(" @Maya_01 ")).toBe("maya_01");
});

it.each([
  ["", "required"],
  ["ma", "handleLength"],
  ["m".repeat(21), "handleLength"],
  ["tomás", "handleCharacters"],
  ["maya chen", "handleCharacters"],
  ["a/b/c", "handleCharacters"],
])("refuses %j with the issue %s", (typedHandle, expectedIssue) => {
  expect(handleSchema.safeParse(typedHandle).error?.issues[0]?.message).toBe(expectedIssue);
});
