import { firestore } from "../../functions/src/core/firebase";
import { createTestCampus } from "../support/factories";
import { renderApp } from "../support/renderApp";
import { awardTestTokens, readTokenBalance } from "../support/tokenFactories";
import { waitUntil } from "../support/waitUntil";

/** A post is listed by a trigger that fires together with its award's. */
async function countListedPosts(university) {
  const entries = firestore.collection("feedEntries").where("audienceKey", "==", university.id);
  return (await entries.get()).size;
}

it("gives 15 tokens for four posts, plus the daily award, and raises the rank", async () => {
  const { university, maya, tomas } = await createTestCampus();
  await awardTestTokens(university, tomas);
  const app = await renderApp(maya);
  await waitUntil(async () => expect(await readTokenBalance(maya)).toBe(1));
  await app.press("Profile");
  await app.findByLabelText("This week: #2");
  await app.press("Feed");

  for (const text of ["First", "Second", "Third", "Fourth"]) {
    await app.press("New post");
    await app.type("Post text", text);
    await app.press("Post");
    await app.findByRole("tab", { name: "Feed" });
  }
  await waitUntil(async () => expect(await countListedPosts(university)).toBe(4));
  await app.press("Profile");

  expect(await app.findByLabelText("Tokens: 16")).toBeOnTheScreen();
  expect(await app.findByLabelText("This week: #1")).toBeOnTheScreen();
});
