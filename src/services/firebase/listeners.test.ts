import { collection, doc } from "firebase/firestore";
import { z } from "zod";
import { openTestSession } from "../../../test/support/clients";
import { createTestCampus } from "../../../test/support/factories";
import { firestore } from "../../../functions/src/core/firebase";
import { listenToDocument, listenToQuery } from "./listeners";

const MISMATCHED_SCHEMA = z.object({ missingField: z.string() });

function waitForFailure(listen, source) {
  return new Promise((resolve, reject) => {
    const unsubscribe = listen(source, MISMATCHED_SCHEMA, {
      onValue: reject,
      onFailure(reason) {
        unsubscribe();
        resolve(reason);
      },
    });
  });
}

it("reports a document that does not match its schema as a failure", async () => {
  const { maya } = await createTestCampus();
  const session = await openTestSession(maya);

  const reason = await waitForFailure(
    listenToDocument,
    doc(session.firestore, "users", maya.userId),
  );

  expect(reason).toBe("unknown");
});

it("reports a query with a document that does not match its schema as a failure", async () => {
  const { maya } = await createTestCampus();
  const path = `accounts/${maya.userId}/chatSettings`;
  await firestore.collection(path).add({});
  const session = await openTestSession(maya);

  const reason = await waitForFailure(listenToQuery, collection(session.firestore, path));

  expect(reason).toBe("unknown");
});
