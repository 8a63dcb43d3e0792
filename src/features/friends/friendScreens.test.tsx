import { syncSearchEntry } from "../../../functions/src/friends/searchUsers";
import { openTestSession } from "../../../test/support/clients";
import { createTestCampus } from "../../../test/support/factories";
import {
  createTestFriendRequest,
  readFriendshipState,
} from "../../../test/support/peopleFactories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { blockUser } from "./blocking";

it("moves an accepted request to the friends", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestFriendRequest(tomas, maya);
  const app = await renderAppAt("friends", maya);

  await app.press("Accept Tomás Ortega's request");

  expect(await app.findByText("Your friends · 1")).toBeOnTheScreen();
});

it.each([
  ["Decline Tomás Ortega's request", "tomas", "maya"],
  ["Cancel your request to Tomás Ortega", "maya", "tomas"],
] as const)("removes the request on %j", async (label, requesterName, recipientName) => {
  const campus = await createTestCampus();
  await createTestFriendRequest(campus[requesterName], campus[recipientName]);
  const app = await renderAppAt("friends", campus.maya);

  await app.press(label);

  expect(await app.findByText("No friends here yet")).toBeOnTheScreen();
  expect(await readFriendshipState(campus.maya, campus.tomas)).toBeUndefined();
});

it("says that an uncached list waits for a connection", async () => {
  const { maya } = await createTestCampus();

  const app = await renderAppAt("friends", maya, { isOnline: false });

  expect(await app.findByText("Waiting for a connection")).toBeOnTheScreen();
});

it("opens the profile of a classmate who was found without accents", async () => {
  const { maya, tomas } = await createTestCampus();
  await syncSearchEntry(tomas.userId);
  const app = await renderAppAt("search", maya);

  await app.type("Name or handle", "TOMAS");
  await app.press(/Tomás Ortega/);

  expect(await app.findByRole("button", { name: "Add friend" })).toBeOnTheScreen();
});

it("repeats a failed search on Retry", async () => {
  const { maya } = await createTestCampus();
  const app = await renderAppAt("search", maya);
  await app.findByText("Find your people");
  app.proxy.setMode("down");
  await app.type("Name or handle", "nobody");
  await app.findByText(/Can't reach Quadside/);
  app.proxy.setMode("up");

  await app.press("Retry");

  expect(await app.findByText("Nobody by that name")).toBeOnTheScreen();
});

it("lists a blocked user by name and unblocks them", async () => {
  const { maya, tomas } = await createTestCampus();
  await blockUser(await openTestSession(maya), { ...tomas, id: tomas.userId });
  const app = await renderAppAt("blocked", maya);
  await app.findByText("Tomás Ortega");

  await app.press("Unblock");

  expect(await app.findByText("Nobody is blocked")).toBeOnTheScreen();
});
