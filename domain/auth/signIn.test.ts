import fc from "fast-check";
import { codeSchema, emailSchema, extractCodeDigits } from "./signIn";

describe("emailSchema", () => {
  it.each([
    " Maya@Northfield.EXAMPLE ",
    "maya+quadside@northfield.example",
    "maya+a+b@northfield.example\n",
  ])("reads %j as the canonical address", (typedEmail) => {
    expect(emailSchema.parse(typedEmail)).toBe("maya@northfield.example");
  });

  it.each([
    "maya",
    "+tag@northfield.example",
    "maya+a@other.example@northfield.example",
    "maya@other.example,tomas@northfield.example",
    "maya@northfield.example\nBcc: tomas@other.example",
    `${"a".repeat(250)}@northfield.example`,
  ])("refuses %j", (typedEmail) => {
    expect(emailSchema.safeParse(typedEmail).success).toBe(false);
  });

  it("leaves a canonical address unchanged", () => {
    fc.assert(
      fc.property(fc.emailAddress(), (typedEmail) => {
        const email = emailSchema.safeParse(typedEmail).data;
        return email === undefined || emailSchema.parse(email) === email;
      }),
      { seed: 1 },
    );
  });
});

describe("codeSchema", () => {
  it.each(["012345", "012 345", " 012-345 "])("reads %j as six digits", (typedCode) => {
    expect(codeSchema.parse(typedCode)).toBe("012345");
  });

  it.each(["", "12345", "1234567", "12345a"])("refuses %j", (typedCode) => {
    expect(codeSchema.safeParse(typedCode).success).toBe(false);
  });
});

it("extracts the code from a pasted mail subject", () => {
  expect(extractCodeDigits("012 345 is your Quadside code")).toBe("012345");
});
