import {
  createTestBlock,
  createTestFriendship,
  createTestUniversity,
  createTestUser,
  revokeTestDevice,
  suspendTestUser,
} from "./factories";

/** An author, and one user in each relation to the author that the rules tell apart. */
export async function createAudienceCampus() {
  const university = await createTestUniversity();
  const createUser = () => createTestUser(university);
  const [author, friend, classmate, blocker, blocked, suspended, revoked, moderator, outsider] =
    await Promise.all([
      createUser(),
      createUser(),
      createUser(),
      createUser(),
      createUser(),
      createUser(),
      createUser(),
      createTestUser(university, { account: { role: "moderator" } }),
      createTestUniversity().then(createTestUser),
    ]);
  await Promise.all([
    createTestFriendship(author, friend),
    createTestBlock(blocker, author),
    createTestBlock(author, blocked),
    suspendTestUser(suspended),
    revokeTestDevice(revoked),
  ]);
  const users = { author, friend, classmate, blocker, blocked, suspended, revoked, moderator };
  return { university, users: { ...users, outsider, signedOut: null } };
}

export type AudienceCampus = Awaited<ReturnType<typeof createAudienceCampus>>;

/** Resolves to "allows" or "denies", for tables that state the expected decision of a rule. */
export function getRuleDecision(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => "allows",
    (error: { code?: string }) => (error.code === "permission-denied" ? "denies" : String(error)),
  );
}
