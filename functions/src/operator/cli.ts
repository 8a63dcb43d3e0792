import { parseArgs } from "node:util";

const USAGE = `Usage: npm run operator -- <command> --project <Firebase project id> <options>

  university        --id northfield --name "Northfield University" --domains northfield.edu
                    --center=52.4508,-1.9305 --time-zone Europe/London
  grant-moderator   --email ruth@northfield.edu
  revoke-moderator  --email ruth@northfield.edu`;

const TEXT_OPTION = { type: "string" } as const;

async function runCommand(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      project: TEXT_OPTION,
      id: TEXT_OPTION,
      name: TEXT_OPTION,
      domains: TEXT_OPTION,
      center: TEXT_OPTION,
      "time-zone": TEXT_OPTION,
      email: TEXT_OPTION,
    },
  });
  const [command, extraArgument] = positionals;
  if (extraArgument)
    throw new Error(`Unexpected "${extraArgument}": put a value that has spaces in quotes.`);
  if (!values.project) throw new Error(`--project is required.\n\n${USAGE}`);

  // The Admin SDK reads the project when it is imported.
  process.env.GCLOUD_PROJECT = values.project;
  const { saveUniversity } = await import("./universities");
  const { setRole } = await import("./moderators");

  switch (command) {
    case "university":
      return `University ${values.id} was ${await saveUniversity(values)}.`;
    case "grant-moderator":
      await setRole(values.email, "moderator");
      return `${values.email} is now a moderator.`;
    case "revoke-moderator":
      await setRole(values.email, "member");
      return `${values.email} is no longer a moderator.`;
    default:
      throw new Error(USAGE);
  }
}

runCommand().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
