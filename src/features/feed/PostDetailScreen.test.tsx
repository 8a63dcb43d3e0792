import { waitFor } from "@testing-library/react-native";
import { firestore } from "../../../functions/src/core/firebase";
import { createTestCampus, suspendTestUser } from "../../../test/support/factories";
import { createTestComment, createTestPost } from "../../../test/support/feedFactories";
import { renderApp } from "../../../test/support/renderApp";
import { renderAppAt } from "../../../test/support/renderAppAt";

/** Opens a post by Maya, with one comment by Tomás, as `viewerName`. */
async function openCommentedPost(viewerName: "maya" | "priya") {
  const campus = await createTestCampus();
  const post = await createTestPost(campus.maya);
  const comment = await createTestComment(campus.tomas, post.id);
  const app = await renderApp(campus[viewerName]);
  await app.press(post.text);
  await app.findByText(comment.text);
  return { ...campus, app, post, comment };
}

it("shows a comment written offline as sending, and posts it once after reconnecting", async () => {
  const { app } = await openCommentedPost("priya");
  app.setOnline(false);

  await app.type("Add a comment", "Save me a seat");
  await app.press("Send");
  await app.findByText("Sending");
  app.setOnline(true);

  await app.findByRole("button", { name: "2 comments" });
  await waitFor(() => expect(app.queryByText("Sending")).not.toBeOnTheScreen());
  expect(app.getAllByText("Save me a seat")).toHaveLength(1);
});

it("shows the latest 20 comments, and earlier ones on request", async () => {
  const { maya, tomas } = await createTestCampus();
  const post = await createTestPost(maya);
  for (let createdAt = 1; createdAt <= 21; createdAt += 1) {
    await createTestComment(maya, post.id, { text: `Comment ${createdAt}`, createdAt });
  }
  const app = await renderApp(tomas);
  await app.press(post.text);
  await app.findByText("Comment 2");
  expect(app.queryByText("Comment 1")).not.toBeOnTheScreen();

  await app.press("Show earlier comments");

  expect(await app.findByText("Comment 1")).toBeVisible();
});

it("refuses a comment of 501 characters and names the limit", async () => {
  const { app } = await openCommentedPost("priya");

  await app.type("Add a comment", "a".repeat(501));

  expect(app.getByText("Use 500 characters or fewer.")).toBeVisible();
  expect(app.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("lets the post's author delete a classmate's comment", async () => {
  const { app, comment } = await openCommentedPost("maya");

  await app.press("Comment options");
  await app.press("Delete comment");
  await app.press("Delete");

  await waitFor(() => expect(app.queryByText(comment.text)).not.toBeOnTheScreen());
});

it("offers anyone else Report and not Delete", async () => {
  const { app } = await openCommentedPost("priya");

  await app.press("Comment options");

  await app.findByRole("button", { name: "Report" });
  expect(app.queryByText("Delete comment")).not.toBeOnTheScreen();
});

it("removes the input when the account is suspended", async () => {
  const { app, priya } = await openCommentedPost("priya");

  await suspendTestUser(priya);

  await waitFor(() => expect(app.queryByLabelText("Add a comment")).not.toBeOnTheScreen());
});

it("says that the post is unavailable once it is hidden", async () => {
  const { app, post } = await openCommentedPost("priya");

  await firestore.doc(`posts/${post.id}`).update({ hidden: true });

  expect(await app.findByText("This post isn't available")).toBeVisible();
});

it("says that the post is unavailable for a link with a malformed id", async () => {
  const { maya } = await createTestCampus();

  const app = await renderAppAt("posts/a%2Fb", maya);

  expect(await app.findByText("This post isn't available")).toBeVisible();
});

it("waits for a connection when a post that is not cached is opened offline", async () => {
  const { maya } = await createTestCampus();

  const app = await renderAppAt("posts/unseen", maya, { isOnline: false });

  expect(await app.findByText("Waiting for a connection")).toBeVisible();
});

it("offers the author of a hidden post no like and no comment", async () => {
  const { app, post } = await openCommentedPost("maya");

  await firestore.doc(`posts/${post.id}`).update({ hidden: true });

  await app.findByText(/^This post was hidden/);
  expect(app.queryByRole("button", { name: /^Like/ })).not.toBeOnTheScreen();
  expect(app.queryByLabelText("Add a comment")).not.toBeOnTheScreen();
});
