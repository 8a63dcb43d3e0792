import { z } from "zod";
import { getBackendAddress } from "../backend/environment";

const mailsSchema = z.array(
  z.object({
    subject: z.string(),
    time: z.string(),
    to: z.array(z.object({ address: z.string() })),
  }),
);

/** The subjects of the mails that maildev has received for `email`, oldest first. */
export async function listMailSubjects(email: string): Promise<string[]> {
  const { host, ports } = getBackendAddress();
  const response = await fetch(`http://${host}:${ports.inbox}/api/email`);
  return mailsSchema
    .parse(await response.json())
    .filter((mail) => mail.to.some(({ address }) => address === email))
    .sort((left, right) => left.time.localeCompare(right.time))
    .map((mail) => mail.subject);
}

/** Call it after `requestCode` has answered. */
export async function readLatestCode(email: string): Promise<string> {
  const code = (await listMailSubjects(email)).at(-1)?.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`the inbox has no code for ${email}`);
  return code;
}
