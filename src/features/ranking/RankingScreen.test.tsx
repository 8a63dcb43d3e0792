import { fireEvent } from "@testing-library/react-native";
import { DAY_MS } from "@domain/time";
import { createDailyOpenAward } from "@domain/tokens/award";
import { getWeekPeriod } from "@domain/tokens/ranking";
import { createTestBlock, createTestCampus } from "../../../test/support/factories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { awardTestTokens, createTestScores } from "../../../test/support/tokenFactories";
import { waitUntil } from "../../../test/support/waitUntil";

/** The token that opening the app would give, so that the ranking is settled before it opens. */
function awardDailyOpen(university, user) {
  const award = createDailyOpenAward(user.userId, Date.now(), university.timeZone);
  return awardTestTokens(university, user, award);
}

/** Twenty users with 100 to 81 points, then Priya with 7, Tomás with 6 and Maya with 1. */
async function createLongRanking() {
  const campus = await createTestCampus();
  const { university, tomas, priya } = campus;
  await createTestScores(university.id, getWeekPeriod(Date.now(), university.timeZone), [
    ...Array.from({ length: 20 }, (_, i) => ({ id: `user${i}`, points: 100 - i, reachedAt: 0 })),
    { id: priya.userId, points: 7, reachedAt: 0 },
    { id: tomas.userId, points: 6, reachedAt: 0 },
  ]);
  await awardDailyOpen(university, campus.maya);
  return campus;
}

it("counts an earlier week's tokens only under All time", async () => {
  const { university, maya, tomas } = await createTestCampus();
  await awardTestTokens(university, tomas, { earnedAt: Date.now() - 8 * DAY_MS });
  await awardDailyOpen(university, maya);
  const app = await renderAppAt("ranking", maya);
  await app.findByLabelText("Rank 1: You, 1 token");

  await app.press("All time");

  expect(await app.findByLabelText("Rank 1: Tomás Ortega, 10 tokens")).toBeOnTheScreen();
});

it("pins an own position that is beyond the first page", async () => {
  const app = await renderAppAt("ranking", (await createLongRanking()).maya);

  expect(await app.findByLabelText("Rank 23: You, 1 token")).toBeOnTheScreen();
  expect(await app.findByText("6 more to pass Tomás")).toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  const app = await renderAppAt("ranking", (await createLongRanking()).maya);
  await app.findByLabelText("Rank 23: You, 1 token");

  fireEvent.scroll(app.getByText("2", { includeHiddenElements: true }), {
    nativeEvent: { contentOffset: { x: 0, y: 600 } },
  });

  expect(await app.findByLabelText("Rank 21: Priya Nair, 7 tokens")).toBeOnTheScreen();
});

it("leaves out a user who blocked the viewer", async () => {
  const { university, maya, tomas, priya } = await createTestCampus();
  await awardTestTokens(university, tomas, { reason: "plan_hosted" });
  await awardTestTokens(university, priya);
  await createTestBlock(tomas, maya);

  const app = await renderAppAt("ranking", maya);

  await app.findByLabelText("Rank 2: Priya Nair, 10 tokens");
  await waitUntil(() => expect(app.queryByText("20 tokens")).toBeNull());
});

it("lists the user's awards in the token history", async () => {
  const { university, maya } = await createTestCampus();
  await awardTestTokens(university, maya, { reason: "plan_hosted" });

  const app = await renderAppAt("tokens", maya);

  expect(await app.findByText("Hosted a plan")).toBeOnTheScreen();
  expect(await app.findByText("21")).toBeOnTheScreen();
});

it("celebrates an award for a moment", async () => {
  const app = await renderAppAt("ranking", (await createTestCampus()).maya);

  await app.findByText("+1 token");

  await waitUntil(() => expect(app.queryByText("+1 token")).toBeNull());
});
