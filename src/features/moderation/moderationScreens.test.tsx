import { getReportId } from "@domain/moderation/report";
import { createTestDirectChat, createTestMessage } from "../../../test/support/chatFactories";
import { createTestCampus, type TestUser } from "../../../test/support/factories";
import { createTestPost } from "../../../test/support/feedFactories";
import {
  createModeratedCampus,
  createTarget,
  createTestReport,
  readField,
} from "../../../test/support/peopleFactories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { waitUntil } from "../../../test/support/waitUntil";

describe("Report", () => {
  async function openProfileReport(reporter: TestUser, { userId }: TestUser) {
    const app = await renderAppAt(`people/${userId}`, reporter);
    await app.press("More options");
    await app.press("Report");
    return app;
  }

  it("asks for a reason", async () => {
    const { maya, tomas } = await createTestCampus();
    const app = await openProfileReport(maya, tomas);

    await app.press("Send report");

    expect(await app.findByText("Choose a reason.")).toBeOnTheScreen();
  });

  it("says that a message will be decrypted, then hands it to the moderators", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const messageId = await createTestMessage(conversation, tomas, "Pay up or else");
    const app = await renderAppAt(`chats/${conversation.id}`, maya);
    await app.findByText("Pay up or else");
    await app.press(/\d:\d\d/);
    await app.press("Report");
    await app.findByText(/This one message will be decrypted/);

    await app.press(/Harassment/);
    await app.press("Send report");

    expect(await app.findByText("Thanks for telling us")).toBeOnTheScreen();
    const reportId = getReportId(maya.userId, createTarget("message", messageId, conversation.id));
    await waitUntil(async () =>
      expect(await readField(`reportEvidence/${reportId}`, "preview.text")).toBe("Pay up or else"),
    );
  });

  it("says when the user's earlier report is still open", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestReport(maya, createTarget("user", tomas.userId));
    const app = await openProfileReport(maya, tomas);

    await app.press(/Spam/);
    await app.press("Send report");

    expect(await app.findByText("You already reported this")).toBeOnTheScreen();
  });
});

describe("Moderation queue", () => {
  async function openQueueWithReportedPost() {
    const { maya, tomas, priya, ruth } = await createModeratedCampus();
    const post = await createTestPost(tomas, { text: "Buy my essays", audience: "friends" });
    const target = createTarget("post", post.id);
    await createTestReport(maya, target, { note: "Again!" });
    await createTestReport(priya, target);
    return { tomas, app: await renderAppAt("moderation", ruth) };
  }

  it("shows the reports of one post together, without their reporters", async () => {
    const { app } = await openQueueWithReportedPost();

    expect(await app.findByText("Spam × 2")).toBeOnTheScreen();
    expect(app.getByText("Buy my essays")).toBeOnTheScreen();
    expect(app.getByText("“Again!”")).toBeOnTheScreen();
    expect(app.queryByText(/Maya|Priya/)).toBeNull();
  });

  it("moves a dismissed report to the history", async () => {
    const { app } = await openQueueWithReportedPost();

    await app.press("Dismiss");
    await app.findByText("All clear");
    await app.press("History");

    expect(await app.findByText(/Post · Tomás Ortega · Spam\sBy Ruth Adeyemi/)).toBeOnTheScreen();
  });

  it("suspends the author after a confirmation", async () => {
    const { tomas, app } = await openQueueWithReportedPost();

    await app.press("Take action");
    await app.press(/Suspend for 7 days/);
    await app.findByText("Suspend Tomás Ortega?");
    await app.press("Suspend for 7 days");

    await app.findByText("All clear");
    expect(await readField(`accounts/${tomas.userId}`, "status")).toBe("suspended");
  });

  it("is locked for a member", async () => {
    const { maya } = await createTestCampus();

    const app = await renderAppAt("moderation", maya);

    expect(await app.findByText("For moderators only")).toBeOnTheScreen();
  });
});
