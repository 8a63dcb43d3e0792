import { fireEvent } from "@testing-library/react-native";
import { writeReceipt, writeSystemMessage } from "../../../dev/seed/chatWriters";
import { syncDeviceKeys } from "../../../functions/src/chats/syncDeviceKeys";
import { firestore } from "../../../functions/src/core/firebase";
import {
  createTestConversation,
  createTestGroup,
  createTestMessage,
  readConversation,
} from "../../../test/support/chatFactories";
import { renderConversation } from "../../../test/support/chatScreenSteps";
import {
  createTestCampus,
  createTestDevice,
  createTestFriendship,
  createTestUser,
} from "../../../test/support/factories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { waitUntil } from "../../../test/support/waitUntil";

let university, maya, tomas, priya, group;

beforeEach(async () => {
  ({ university, maya, tomas, priya } = await createTestCampus());
  await createTestFriendship(maya, priya);
});

async function renderGroupInfo(user) {
  const app = await renderAppAt(`chats/${group.id}/info`, user);
  await app.findByText("Flat 12");
  return app;
}

function expectGroup(expectedFields) {
  return waitUntil(async () =>
    expect(await readConversation(group.id)).toMatchObject(expectedFields),
  );
}

describe("a new group", () => {
  async function renderNewGroup() {
    const app = await renderAppAt("chats", maya);
    await app.press("New group");
    await app.press(/^Priya Nair/);
    return app;
  }

  async function submitTitle(app, title) {
    await app.press(/^Continue with/);
    await app.type("Group name", title);
    await app.press("Create group");
  }

  it("opens once it has members and a name", async () => {
    const app = await renderNewGroup();

    await submitTitle(app, "Lab team");

    expect(await app.findByLabelText("Message")).toBeOnTheScreen();
    expect(await app.findByText("You created the group")).toBeOnTheScreen();
  });

  it("needs a name", async () => {
    const app = await renderNewGroup();

    await submitTitle(app, "  ");

    expect(await app.findByText("Fill this in.")).toBeOnTheScreen();
  });

  it("names someone who cannot be added, and continues without them", async () => {
    await firestore.doc(`users/${tomas.userId}`).update({ messagePolicy: "friends" });
    const app = await renderNewGroup();
    await app.type("Name or handle", "tom");
    await app.press(/^Tomás Ortega/);
    await submitTitle(app, "Lab team");
    await app.findByText(/^Tomás Ortega can't be added/);

    await app.press("Create group");

    await app.findByLabelText("Message");
    expect(await app.findByText("2 members")).toBeOnTheScreen();
  });
});

describe("group info", () => {
  beforeEach(async () => {
    group = await createTestGroup([maya, tomas]);
  });

  it("lets an admin add a friend", async () => {
    const app = await renderGroupInfo(maya);
    await app.press("Add people");
    await app.press(/^Priya Nair/);

    await app.press("Add 1 person");

    await expectGroup({ memberIds: [maya.userId, tomas.userId, priya.userId] });
  });

  it("lets an admin rename the group", async () => {
    const app = await renderGroupInfo(maya);
    await app.press("Rename group");
    await app.type("Group name", "Flat 13");

    await app.press("Save");

    expect(await app.findByRole("heading", { name: "Flat 13" })).toBeOnTheScreen();
  });

  it("lets an admin promote a member", async () => {
    const app = await renderGroupInfo(maya);
    await app.press(/^Tomás Ortega/);

    await app.press("Make admin");

    await expectGroup({ adminIds: [maya.userId, tomas.userId] });
  });

  it("lets an admin remove a member after a confirmation", async () => {
    const app = await renderGroupInfo(maya);
    await app.press(/^Tomás Ortega/);
    await app.press("Remove from group");

    await app.press("Remove");

    await expectGroup({ memberIds: [maya.userId] });
  });

  it("offers a member who is not an admin no management", async () => {
    const app = await renderGroupInfo(tomas);

    await app.press(/^Maya Chen/);

    await app.findByText("View profile");
    expect(app.queryByText(/Add people|Rename group|Make admin|Remove from group/)).toBeNull();
  });

  it("returns to the chats after leaving", async () => {
    const app = await renderGroupInfo(tomas);
    await app.press("Leave group");

    await app.press("Leave");

    expect(await app.findByLabelText("Search chats")).toBeOnTheScreen();
    await expectGroup({ memberIds: [maya.userId] });
  });
});

it("warns in a direct chat when its verified safety number changes", async () => {
  const app = await renderConversation(await createTestConversation([maya, tomas]), maya);
  await app.press(/^Tomás Ortega/);
  await app.press("Safety number");
  await app.press("Mark as verified");
  await app.findByText("Verified");
  await app.press("Back");

  await createTestDevice(tomas);
  await syncDeviceKeys(tomas.userId);

  expect(await app.findByText(/has changed since you verified it/)).toBeOnTheScreen();
});

it("shows the host of a plan its chat's members read-only", async () => {
  group = await createTestGroup([maya, tomas], { type: "plan", planId: "plan" });
  const app = await renderConversation(group, maya);

  await app.press(/^Flat 12/);

  expect(await app.findByText("Tomás Ortega")).toBeOnTheScreen();
  expect(app.queryByText(/Add people|Rename group|Leave group/)).toBeNull();
});

it("lists who has read a message, without those who joined after it", async () => {
  const lateJoiner = await createTestUser(university, { displayName: "Jonas Weber" });
  group = await createTestGroup([maya, tomas, priya]);
  await createTestMessage(group, maya, "Dinner on Sunday?");
  await createTestGroup([maya, tomas, priya, lateJoiner], { id: group.id });
  await writeReceipt(group.id, tomas.userId, Date.now());
  await writeReceipt(group.id, lateJoiner.userId, Date.now());
  const app = await renderConversation(group, maya);
  fireEvent(await app.findByText("Dinner on Sunday?"), "longPress");

  await app.press("Read by");

  expect(await app.findByText("Read by 1")).toBeOnTheScreen();
  expect(await app.findByText("Tomás Ortega")).toBeOnTheScreen();
  expect(app.getByText("On its way to 1")).toBeOnTheScreen();
});

it("follows a message's status by its recipients, not by a member who joined after it", async () => {
  group = await createTestGroup([maya, tomas]);
  await createTestMessage(group, maya, "Dinner on Sunday?");
  group = await createTestGroup([maya, tomas, priya], { id: group.id });
  await writeSystemMessage(group, maya.userId, { type: "membersAdded", userIds: [priya.userId] });
  await createTestMessage(group, maya, "Welcome, Priya");
  await writeReceipt(group.id, priya.userId, Date.now());
  const app = await renderConversation(group, maya);
  await app.findByLabelText(/, Read$/);

  await writeReceipt(group.id, tomas.userId, 0, Date.now());

  expect(await app.findByLabelText(/, Delivered$/)).toBeOnTheScreen();
});
