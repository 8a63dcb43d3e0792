import { spawnSync } from "node:child_process";
import { PROJECT_ID } from "../../dev/ports";
import { findAccount, getUniversity } from "../../functions/src/core/accounts";
import { setRole } from "../../functions/src/operator/moderators";
import { saveUniversity } from "../../functions/src/operator/universities";
import {
  createTestCampus,
  createTestId,
  createTestUniversity,
  createTestUser,
} from "../support/factories";

function createOptions(overrides = {}) {
  const id = createTestId();
  return {
    id,
    name: "Hill College",
    domains: `${id}.example`,
    center: "52.45,-1.93",
    "time-zone": "Europe/London",
    ...overrides,
  };
}

function runOperator(...args) {
  return spawnSync("tsx", ["functions/src/operator/cli.ts", ...args], {
    encoding: "utf8",
    env: process.env,
  });
}

describe("university", () => {
  it("creates a university from values as people type them", async () => {
    const domain = `${createTestId()}.example`;
    const options = createOptions({
      domains: ` @${domain.toUpperCase()}, mail.${domain} `,
      center: "52.45, -1.93",
    });

    await saveUniversity(options);

    expect(await getUniversity(options.id)).toMatchObject({
      emailDomains: [domain, `mail.${domain}`],
      campusCenter: { lat: 52.45, lng: -1.93 },
    });
  });

  it("updates only the given options", async () => {
    const university = await createTestUniversity();

    await saveUniversity({ id: university.id, name: "Renamed" });

    expect(await getUniversity(university.id)).toEqual({ ...university, name: "Renamed" });
  });

  it.each([
    ["center", "52,45,-1,93"],
    ["center", "95,0"],
    ["time-zone", "London"],
    ["domains", "https://northfield.example"],
    ["id", "North Field"],
  ])("names --%s when it is %j", async (name, value) => {
    await expect(saveUniversity(createOptions({ [name]: value }))).rejects.toThrow(`--${name} `);
  });

  it("refuses a new university with an option missing", async () => {
    await expect(saveUniversity(createOptions({ center: undefined }))).rejects.toThrow(
      "is new, so it needs",
    );
  });

  it("refuses a domain of another university", async () => {
    const { id, emailDomains } = await createTestUniversity();

    await expect(saveUniversity(createOptions({ domains: emailDomains[0] }))).rejects.toThrow(id);
  });
});

describe("moderator role", () => {
  it("is granted from the command line", async () => {
    const { maya } = await createTestCampus();

    runOperator("grant-moderator", "--project", PROJECT_ID, "--email", maya.email.toUpperCase());

    expect(await findAccount(maya.userId)).toMatchObject({ role: "moderator" });
  });

  it("is revoked", async () => {
    const moderator = await createTestUser(await createTestUniversity(), {
      account: { role: "moderator" },
    });

    await setRole(moderator.email, "member");

    expect(await findAccount(moderator.userId)).toMatchObject({ role: "member" });
  });

  it("is refused for an address without an account", async () => {
    await expect(setRole("nobody@northfield.example", "moderator")).rejects.toThrow(
      "has no account",
    );
  });
});

it("exits with the usage when --project is missing", () => {
  expect(runOperator("university")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("--project is required"),
  });
});
