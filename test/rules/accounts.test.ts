import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { doc, getDoc } from "firebase/firestore";
import { connectAs } from "../support/clients";
import { createTestCampus } from "../support/factories";

describe("accounts", () => {
  it("allows the owner to read the account", async () => {
    const { maya } = await createTestCampus();

    await assertSucceeds(getDoc(doc(connectAs(maya), "accounts", maya.userId)));
  });

  it("denies a classmate the account", async () => {
    const { maya, tomas } = await createTestCampus();

    await assertFails(getDoc(doc(connectAs(tomas), "accounts", maya.userId)));
  });
});
