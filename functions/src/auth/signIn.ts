import { createHmac } from "node:crypto";
import { logger } from "firebase-functions/logger";
import { requestCodeContract, verifyCodeContract } from "@domain/auth/callables";
import { getEmailDomain } from "@domain/auth/signIn";
import { MINUTE_MS } from "@domain/time";
import { findUser } from "../core/accounts";
import { createPublicCallable, type RequestContext } from "../core/callables";
import { auth, firestore } from "../core/firebase";
import { enforceRateLimit, type RateLimit } from "../core/rateLimit";
import { createRefusal } from "../core/refusal";
import type { FunctionServices } from "../FunctionServices";
import { composeSignInMail } from "../mail/signInMail";
import { createPendingDevice } from "./devices";
import { hashEmail } from "./emailAddresses";
import { findOrCreateAccount } from "./findOrCreateAccount";
import { consumeCode, issueCode } from "./signInCodes";

const EMAIL_RATE_LIMIT: RateLimit = { maxCount: 5, windowMs: 15 * MINUTE_MS };
/** High, because a whole campus can share one IP address. */
const IP_ADDRESS_RATE_LIMIT: RateLimit = { maxCount: 120, windowMs: MINUTE_MS };

async function getUniversityId(email: string): Promise<string> {
  const domain = getEmailDomain(email);
  const universities = await firestore
    .collection("universities")
    .where("emailDomains", "array-contains", domain)
    .limit(1)
    .get();
  const [university] = universities.docs;
  if (!university) throw createRefusal("unsupported", `no university has the domain ${domain}`);
  return university.id;
}

function limitIpAddress(action: string, { request, now }: RequestContext, secret: string) {
  const { headers, ip = "" } = request.rawRequest;
  // Google's front end appends the caller's address. The caller controls the entries before it.
  const ipAddress = String(headers["x-forwarded-for"] ?? ip)
    .replace(/^.*,/, "")
    .trim();
  const subjectId = createHmac("sha256", secret).update(ipAddress).digest("hex");
  return enforceRateLimit(action, subjectId, IP_ADDRESS_RATE_LIMIT, now);
}

export function createRequestCode(services: FunctionServices) {
  return createPublicCallable(requestCodeContract, async ({ email, language }, context) => {
    const { now } = context;
    const secret = services.signInSecret;
    await limitIpAddress(requestCodeContract.name, context, secret);
    await getUniversityId(email);
    await enforceRateLimit(requestCodeContract.name, hashEmail(email), EMAIL_RATE_LIMIT, now);
    const code = await issueCode({ email, secret, now });
    try {
      // To the canonical address: where `+` is not a tag, the typed one is someone else's mailbox.
      await services.mailer.send({ to: email, ...composeSignInMail(code, language) });
    } catch (error) {
      logger.error("requestCode could not send the mail", error);
      throw createRefusal("unavailable", "the SMTP server did not accept the mail");
    }
    return null;
  });
}

export function createVerifyCode(services: FunctionServices) {
  return createPublicCallable(verifyCodeContract, async ({ email, code }, context) => {
    const { now } = context;
    const secret = services.signInSecret;
    await limitIpAddress(verifyCodeContract.name, context, secret);
    const universityId = await getUniversityId(email);
    await consumeCode(code, { email, secret, now });

    const account = await findOrCreateAccount(email, universityId, now);
    const [deviceId, user] = await Promise.all([
      createPendingDevice(account.userId, now),
      findUser(account.userId),
    ]);
    const token = await auth.createCustomToken(account.userId, { deviceId });
    return { ...account, token, deviceId, needsOnboarding: user === null };
  });
}
