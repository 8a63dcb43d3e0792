import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from "@domain/accounts/user";
import { firestore } from "../../functions/src/core/firebase";
import { connectAs } from "../support/clients";
import {
  createTestBlock,
  createTestDevice,
  createTestFriendship,
  createTestId,
  createTestUniversity,
  createTestUser,
  revokeTestDevice,
  suspendTestUser,
} from "../support/factories";
import { createTestMediaReference } from "../support/mediaFactories";

async function createViewers() {
  const university = await createTestUniversity();
  const createMember = () => createTestUser(university);
  const owner = await createMember();
  const viewers = {
    owner,
    friend: await createMember(),
    classmate: await createMember(),
    blockedUser: await createMember(),
    blocker: await createMember(),
    suspendedUser: await createMember(),
    moderator: await createTestUser(university, { account: { role: "moderator" } }),
    otherUniversity: await createTestUser(await createTestUniversity()),
    revokedDevice: await createTestDevice(owner),
    signedOut: null,
  };
  await createTestFriendship(owner, viewers.friend);
  await createTestBlock(owner, viewers.blockedUser);
  await createTestBlock(viewers.blocker, owner);
  await suspendTestUser(viewers.suspendedUser);
  await revokeTestDevice(viewers.revokedDevice);
  return viewers;
}

type Viewers = Awaited<ReturnType<typeof createViewers>>;
type ViewerName = keyof Viewers;

const UNBLOCKED_MEMBERS: ViewerName[] = [
  "owner",
  "friend",
  "classmate",
  "suspendedUser",
  "moderator",
];
const MEMBERS: ViewerName[] = [...UNBLOCKED_MEMBERS, "blockedUser", "blocker"];
const EVERYONE: ViewerName[] = [...MEMBERS, "otherUniversity", "revokedDevice", "signedOut"];

let viewers: Viewers;

beforeAll(async () => {
  viewers = await createViewers();
});

function excludeViewers(excludedNames: ViewerName[]): ViewerName[] {
  return EVERYONE.filter((name) => !excludedNames.includes(name));
}

function updateOwnerAs(name: ViewerName, changes: object) {
  return updateDoc(doc(connectAs(viewers[name]), "users", viewers.owner.userId), changes);
}

describe.each([
  { collectionId: "universities", idField: "universityId", readers: MEMBERS },
  { collectionId: "accounts", idField: "userId", readers: ["owner"] },
  { collectionId: "devices", idField: "deviceId", readers: ["owner"] },
  { collectionId: "users", idField: "userId", readers: UNBLOCKED_MEMBERS },
] as const)("$collectionId", ({ collectionId, idField, readers }) => {
  const getReferenceAs = (name: ViewerName) =>
    doc(connectAs(viewers[name]), collectionId, viewers.owner[idField]);

  it.each(readers)("allows a get by %s", async (name) => {
    await assertSucceeds(getDoc(getReferenceAs(name)));
  });

  it.each(excludeViewers([...readers]))("denies a get by %s", async (name) => {
    await assertFails(getDoc(getReferenceAs(name)));
  });

  it("denies a list of the whole collection", async () => {
    await assertFails(getDocs(collection(connectAs(viewers.moderator), collectionId)));
  });

  it("denies a create", async () => {
    const { userId, universityId } = viewers.owner;
    const reference = doc(connectAs(viewers.owner), collectionId, createTestId());

    await assertFails(setDoc(reference, { userId, universityId }));
  });

  it("denies a delete by the owner", async () => {
    await assertFails(deleteDoc(getReferenceAs("owner")));
  });
});

describe("fields that only the server writes", () => {
  it.each([
    ["accounts", "userId", { role: "moderator" }],
    ["accounts", "userId", { tokenBalance: 1000 }],
    ["accounts", "userId", { activeDeviceIds: ["another"] }],
    ["devices", "deviceId", { publicKey: "another" }],
    ["universities", "universityId", { emailDomains: ["other.example"] }],
    ["users", "userId", { handle: "another" }],
    ["users", "userId", { universityId: "another" }],
  ] as const)("denies the owner an update of %s by %s with %j", async (path, idField, changes) => {
    const { owner } = viewers;

    await assertFails(updateDoc(doc(connectAs(owner), path, owner[idField]), changes));
  });

  it("denies a suspended user the end of the suspension", async () => {
    const { suspendedUser } = viewers;
    const account = doc(connectAs(suspendedUser), "accounts", suspendedUser.userId);

    await assertFails(updateDoc(account, { status: "active" }));
  });
});

describe("a list of the owner's devices", () => {
  function listDevicesAs(name: ViewerName) {
    const devices = collection(connectAs(viewers[name]), "devices");
    return getDocs(query(devices, where("userId", "==", viewers.owner.userId)));
  }

  it("is allowed for the owner", async () => {
    await assertSucceeds(listDevicesAs("owner"));
  });

  it.each(excludeViewers(["owner"]))("is denied for %s", async (name) => {
    await assertFails(listDevicesAs(name));
  });
});

describe("an update of a user", () => {
  it.each([
    { profileVisibility: "private" },
    { messagePolicy: "friends" },
    { defaultAudience: "friends" },
    { language: "fr" },
    { displayName: "<b>hi</b> {{name}}" },
    { avatar: null },
  ])("allows the owner %j", async (changes) => {
    await assertSucceeds(updateOwnerAs("owner", changes));
  });

  it.each([
    { profileVisibility: "public" },
    { messagePolicy: "nobody" },
    { defaultAudience: "private" },
    { language: "de" },
    { language: deleteField() },
    { displayName: " " },
    { displayName: "Maya\nChen" },
    { displayName: 7 },
    { avatar: "https://other.example/avatar.jpg" },
    { role: "moderator" },
  ])("denies the owner %j", async (changes) => {
    await assertFails(updateOwnerAs("owner", changes));
  });

  it.each(excludeViewers(["owner"]))("is denied for %s", async (name) => {
    await assertFails(updateOwnerAs(name, { language: "es" }));
  });

  it("allows the longest name that the app accepts", async () => {
    const displayName = displayNameSchema.parse("👨‍👩‍👧‍👦".repeat(MAX_DISPLAY_NAME_LENGTH));

    await assertSucceeds(updateOwnerAs("owner", { displayName }));
  });

  it("denies an oversized name", async () => {
    await assertFails(updateOwnerAs("owner", { displayName: "a".repeat(801) }));
  });

  it("allows the owner's own photo as the avatar", async () => {
    const avatar = createTestMediaReference(viewers.owner);

    await assertSucceeds(updateOwnerAs("owner", { avatar }));
  });

  it("denies another user's photo as the avatar", async () => {
    await assertFails(updateOwnerAs("owner", { avatar: createTestMediaReference(viewers.friend) }));
  });

  it("denies a video as the avatar", async () => {
    const avatar = createTestMediaReference(viewers.owner, { kind: "video" });

    await assertFails(updateOwnerAs("owner", { avatar }));
  });

  describe("who is suspended", () => {
    function updateSuspendedUser(changes: object) {
      const { suspendedUser } = viewers;
      return updateDoc(doc(connectAs(suspendedUser), "users", suspendedUser.userId), changes);
    }

    it("allows a privacy setting", async () => {
      await assertSucceeds(updateSuspendedUser({ messagePolicy: "friends" }));
    });

    it("denies a new name", async () => {
      await assertFails(updateSuspendedUser({ displayName: "Another Name" }));
    });
  });
});

describe.each([
  "emailAddresses",
  "handles",
  "signInCodes",
  "rateLimits",
  "retainedSuspensions",
  "accounts/{userId}/pendingDevices",
])("%s", (pathTemplate) => {
  async function createOwnDocument() {
    const { userId } = viewers.moderator;
    const path = `${pathTemplate.replace("{userId}", userId)}/${createTestId()}`;
    await firestore.doc(path).set({ userId });
    return doc(connectAs(viewers.moderator), path);
  }

  it("denies a get", async () => {
    await assertFails(getDoc(await createOwnDocument()));
  });

  it("denies a list", async () => {
    const { parent } = await createOwnDocument();

    await assertFails(getDocs(query(parent, where("userId", "==", viewers.moderator.userId))));
  });

  it("denies a create", async () => {
    const { parent } = await createOwnDocument();

    await assertFails(setDoc(doc(parent), { userId: viewers.moderator.userId }));
  });

  it("denies an update", async () => {
    await assertFails(updateDoc(await createOwnDocument(), { count: 0 }));
  });

  it("denies a delete", async () => {
    await assertFails(deleteDoc(await createOwnDocument()));
  });
});

it("denies a client the scheduling of an account deletion", async () => {
  const { owner } = viewers;
  const deletion = doc(connectAs(owner), "accountDeletions", owner.userId);

  await assertFails(setDoc(deletion, { universityId: owner.universityId }));
});
