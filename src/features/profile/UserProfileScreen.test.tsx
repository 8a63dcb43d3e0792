import { openURL } from "expo-linking";
import { firestore } from "../../../functions/src/core/firebase";
import {
  createTestCampus,
  createTestFriendship,
  createTestUser,
} from "../../../test/support/factories";
import {
  createTestFriendRequest,
  readFriendshipState,
} from "../../../test/support/peopleFactories";
import { renderAppAt } from "../../../test/support/renderAppAt";

const HEADLINE = "I paint the quad";

async function createCampusWithSofia(userFields = {}) {
  const { university, maya } = await createTestCampus();
  const sofia = await createTestUser(university, {
    displayName: "Sofia Rossi",
    profile: { headline: HEADLINE, links: ["https://sofia.example/"] },
    ...userFields,
  });
  return { maya, sofia, openProfile: () => renderAppAt(`people/${sofia.userId}`, maya) };
}

it("opens a link of the profile", async () => {
  const { openProfile } = await createCampusWithSofia();
  const app = await openProfile();

  await app.press("sofia.example");

  expect(openURL).toHaveBeenCalledWith("https://sofia.example/");
});

it("sends a friend request", async () => {
  const { maya, sofia, openProfile } = await createCampusWithSofia();
  const app = await openProfile();

  await app.press("Add friend");

  expect(await app.findByText("Requested")).toBeOnTheScreen();
  expect(await readFriendshipState(maya, sofia)).toBe("pending");
});

it("does not ask to unfriend when a request is accepted while its sheet is open", async () => {
  const { maya, sofia, openProfile } = await createCampusWithSofia();
  await createTestFriendRequest(maya, sofia);
  const app = await openProfile();
  await app.press("Requested");

  await createTestFriendship(maya, sofia);

  await app.findByRole("button", { name: "Friends", includeHiddenElements: true });
  expect(app.queryByRole("button", { name: "Unfriend" })).toBeNull();
});

it("says that an uncached profile waits for a connection", async () => {
  const { maya, sofia } = await createCampusWithSofia();

  const app = await renderAppAt(`people/${sofia.userId}`, maya, { isOnline: false });

  expect(await app.findByText("Waiting for a connection")).toBeOnTheScreen();
});

it("unlocks a friends-only profile when its request is accepted", async () => {
  const { maya, sofia, openProfile } = await createCampusWithSofia({
    profileVisibility: "friends",
  });
  await createTestFriendRequest(sofia, maya);
  const app = await openProfile();
  await app.findByText("For friends only");

  await app.press("Accept");

  expect(await app.findByText(HEADLINE)).toBeOnTheScreen();
});

it("locks a friends-only profile after unfriending", async () => {
  const { maya, sofia, openProfile } = await createCampusWithSofia({
    profileVisibility: "friends",
  });
  await createTestFriendship(sofia, maya);
  const app = await openProfile();
  await app.findByText(HEADLINE);

  await app.press("Friends");
  await app.press("Unfriend");

  expect(await app.findByText("For friends only")).toBeOnTheScreen();
  expect(app.queryByText(HEADLINE)).toBeNull();
});

it("locks an open profile when it becomes private", async () => {
  const { sofia, openProfile } = await createCampusWithSofia();
  const app = await openProfile();
  await app.findByText(HEADLINE);

  await firestore.doc(`users/${sofia.userId}`).update({ profileVisibility: "private" });

  expect(await app.findByText("This profile is private")).toBeOnTheScreen();
  expect(app.queryByText(HEADLINE)).toBeNull();
});

it("says why a user who takes messages only from friends cannot be messaged", async () => {
  const { openProfile } = await createCampusWithSofia({ messagePolicy: "friends" });
  const app = await openProfile();

  await app.press("Message");

  expect(await app.findByText("They only take messages from friends.")).toBeOnTheScreen();
});

it("shows not found for a link that holds no user id", async () => {
  const { maya } = await createTestCampus();

  const app = await renderAppAt("people/a%2Fb", maya);

  expect(await app.findByText("Profile not found")).toBeOnTheScreen();
});
