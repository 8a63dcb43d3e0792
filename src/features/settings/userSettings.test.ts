import { firestore } from "../../../functions/src/core/firebase";
import { openTestSession } from "../../../test/support/clients";
import { createTestUniversity, createTestUser } from "../../../test/support/factories";
import { waitUntil } from "../../../test/support/waitUntil";
import { getUserSettings } from "./userSettings";

async function failVisibilityChange() {
  const maya = await createTestUser(await createTestUniversity());
  const userSettings = getUserSettings(await openTestSession(maya));
  // An update of a missing document fails.
  await firestore.doc(`users/${maya.userId}`).delete();
  await userSettings.changeSettings({ profileVisibility: "private" });
  await waitUntil(() => expect(userSettings.store.getState().failedChange).toBeDefined());
  return userSettings;
}

it("keeps a failed change when another setting changes", async () => {
  const { store, changeSettings } = await failVisibilityChange();

  await changeSettings({ language: "fr" });

  expect(store.getState().failedChange).toMatchObject({
    payload: { profileVisibility: "private" },
  });
});

it("drops a failed change when the same setting changes", async () => {
  const { store, changeSettings } = await failVisibilityChange();

  await changeSettings({ profileVisibility: "friends" });

  expect(store.getState().failedChange).toBeUndefined();
});
