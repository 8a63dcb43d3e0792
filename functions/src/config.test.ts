import { parseFunctionsConfig } from "./config";

const REQUIRED_SETTINGS = {
  SIGN_IN_SECRET: "s".repeat(32),
  SMTP_URL: "smtps://user:password@mail.northfield.example",
  MAIL_FROM: "Quadside <hello@northfield.example>",
};

const parseWith = (settings) => parseFunctionsConfig({ ...REQUIRED_SETTINGS, ...settings });

it.each(Object.keys(REQUIRED_SETTINGS))("names %s when it is missing", (name) => {
  expect(() => parseWith({ [name]: undefined })).toThrow(`${name} is required`);
});

it("leaves a service with empty settings unconfigured", () => {
  expect(parseWith({ S3_ENDPOINT: "", S3_BUCKET: " " }).media).toBeNull();
});

it("names the missing setting of a half-configured service", () => {
  expect(() => parseWith({ PUSH_GATEWAY_URL: "https://push.example" })).toThrow(
    "PUSH_GATEWAY_TOKEN is required",
  );
});

it("names a missing address as missing", () => {
  expect(() => parseWith({ PUSH_GATEWAY_TOKEN: "token" })).toThrow("PUSH_GATEWAY_URL is required");
});

it.each(["http://push.example", "push.example", "http://127.0.0.1.push.example"])(
  "refuses %s as an address",
  (url) => {
    expect(() => parseWith({ PUSH_GATEWAY_URL: url, PUSH_GATEWAY_TOKEN: "token" })).toThrow(
      "PUSH_GATEWAY_URL must be an https:// address",
    );
  },
);

it("refuses SMTP that may fall back to plain text", () => {
  expect(() => parseWith({ SMTP_URL: "smtp://mail.northfield.example:587" })).toThrow(
    "SMTP_URL must be",
  );
});

it("accepts SMTP that requires STARTTLS", () => {
  const url = "smtp://mail.northfield.example:587?requireTLS=true";

  expect(parseWith({ SMTP_URL: url }).SMTP_URL).toBe(url);
});

it("splits TURN_URLS at commas and spaces", () => {
  const { turn } = parseWith({
    TURN_URLS: "turns:a.example:443, stun:a.example",
    TURN_SHARED_SECRET: "secret",
  });

  expect(turn.TURN_URLS).toEqual(["turns:a.example:443", "stun:a.example"]);
});
