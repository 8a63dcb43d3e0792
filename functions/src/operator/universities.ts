import { z } from "zod";
import { firestore } from "../core/firebase";

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

const domainSchema = z
  .string()
  .toLowerCase()
  .transform((domain) => domain.replace(/^@/, ""))
  .pipe(
    z
      .string()
      .regex(z.regexes.domain, "must be domains such as northfield.edu, separated by commas"),
  );

const CENTER_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*$/;

/** The options of `npm run operator -- university`, as typed on a command line. */
const universityOptionsSchema = z.object({
  id: z
    .string({ error: "is required" })
    .regex(/^[a-z0-9-]{2,40}$/, "must be 2 to 40 of a-z, 0-9 and -"),
  name: z.string().trim().min(1, "must not be empty").max(100).optional(),
  domains: z
    .string()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(domainSchema).min(1, "must name a domain").max(30))
    .optional(),
  center: z
    .string()
    .regex(
      CENTER_PATTERN,
      "must be latitude,longitude with decimal points, such as 52.4508,-1.9305",
    )
    .transform((pair) => pair.split(",").map(Number))
    .pipe(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]))
    .transform(([lat, lng]) => ({ lat, lng }))
    .optional(),
  "time-zone": z
    .string()
    .trim()
    .refine(isTimeZone, "must be an IANA time zone such as Europe/London")
    .optional(),
});

function parseOptions(options: unknown) {
  const { data, error } = universityOptionsSchema.safeParse(options);
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `--${String(path[0])} ${message}`).join("\n"),
  );
}

/** Creates a university, which needs every option, or updates the given options of an existing one. */
export async function saveUniversity(options: unknown): Promise<"created" | "updated"> {
  const { id, name, domains, center, "time-zone": timeZone } = parseOptions(options);
  const universities = firestore.collection("universities");
  const fields = Object.entries({ name, emailDomains: domains, campusCenter: center, timeZone });
  const givenFields = fields.filter(([, value]) => value !== undefined);

  return firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(universities.doc(id));
    if (!exists && givenFields.length < fields.length) {
      throw new Error(
        `university ${id} is new, so it needs --name, --domains, --center and --time-zone`,
      );
    }
    if (domains) {
      const owners = await transaction.get(
        universities.where("emailDomains", "array-contains-any", domains),
      );
      const otherOwner = owners.docs.find((owner) => owner.id !== id);
      if (otherOwner) throw new Error(`--domains names a domain of university ${otherOwner.id}`);
    }
    transaction.set(universities.doc(id), Object.fromEntries(givenFields), { merge: true });
    return exists ? "updated" : "created";
  });
}
