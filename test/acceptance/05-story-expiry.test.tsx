import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { createTestCampus } from "../support/factories";
import { renderApp } from "../support/renderApp";
import { createTestStory } from "../support/storyFactories";

it("leaves a story from 24 hours and 1 minute ago out of the Feed", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  await createTestStory(tomas, { createdAt: Date.now() - DAY_MS - MINUTE_MS });
  await createTestStory(priya, { createdAt: Date.now() - 23 * HOUR_MS });

  const app = await renderApp(maya);

  await app.findByLabelText("New story from Priya Nair");
  expect(app.getAllByLabelText(/story from/)).toHaveLength(1);
});
