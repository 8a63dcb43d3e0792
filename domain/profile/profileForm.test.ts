import fc from "fast-check";
import { formatLinkLabel, linkFieldSchema } from "./links";
import { profileFormSchema } from "./profileForm";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";
const VALID_FORM = { displayName: "Maya Chen", faculty: "", headline: "", links: [] };

function listIssues(fields: object): string[] {
  const { error } = profileFormSchema.safeParse({ ...VALID_FORM, ...fields });
  return error?.issues.map((issue) => issue.message) ?? [];
}

describe("links", () => {
  it.each([
    ["HTTPS://A.example", "https://A.example"],
    ["  maya.example/climbing ", "https://maya.example/climbing"],
    ["lab.example:8443", "https://lab.example:8443"],
    ["https://social.example/@maya", "https://social.example/@maya"],
  ])("accepts %j as %s", (text, expectedLink) => {
    expect(linkFieldSchema.parse(text)).toBe(expectedLink);
  });

  it.each([
    "javascript:alert(1)",
    "http://a.example",
    "maya@northfield.example",
    "https://bank.example@other.example",
    "https://a.example/two words",
    "https://",
    "climbing",
    `https://a.example/${"a".repeat(300)}`,
  ])("refuses %j", (url) => {
    expect(listIssues({ links: [{ url }] })).toEqual(["notHttps"]);
  });

  it("yields only https links, which it accepts again unchanged", () => {
    const text = fc.oneof(fc.webUrl(), fc.domain(), fc.string());
    fc.assert(
      fc.property(text, (input) => {
        const link = linkFieldSchema.safeParse(input).data;
        return !link || (link.startsWith("https://") && linkFieldSchema.parse(link) === link);
      }),
      { seed: 7 },
    );
  });

  it("drops blank and repeated fields", () => {
    const links = [{ url: "a.example" }, { url: " " }, { url: "https://a.example" }];

    expect(profileFormSchema.parse({ ...VALID_FORM, links }).links).toEqual(["https://a.example"]);
  });

  it("labels a link without its scheme and trailing slash", () => {
    expect(formatLinkLabel("https://www.maya.example/")).toBe("maya.example");
  });
});

describe("text", () => {
  it("accepts a headline of 80 family emoji", () => {
    expect(listIssues({ headline: FAMILY_EMOJI.repeat(80) })).toEqual([]);
  });

  it("refuses a headline of 81 family emoji", () => {
    expect(listIssues({ headline: FAMILY_EMOJI.repeat(81) })).toEqual(["tooLong"]);
  });

  it("refuses a line break in a name", () => {
    expect(listIssues({ displayName: "Maya\nChen" })).toEqual(["singleLine"]);
  });
});
