import { leavePlanContract } from "@domain/plans/callables";
import { openTestSession } from "../support/clients";
import { createTestCampus, createTestUser } from "../support/factories";
import { createTestPlan, readTestPlan } from "../support/planFactories";
import { openPlansTab } from "../support/planSteps";

async function createPlanForTwo(attendeeNames, state) {
  const campus = await createTestCampus();
  const attendeeIds = attendeeNames.map((name) => campus[name].userId);
  const plan = await createTestPlan(campus.maya, { capacity: 2, attendeeIds, state });
  return { ...campus, plan };
}

it("lets a third user take the last spot, which makes the plan full", async () => {
  const { plan, tomas, priya } = await createPlanForTwo(["tomas"], "open");
  const app = await openPlansTab(priya);
  await app.press(/Stats revision/);
  await app.findByText("Host");

  await app.press("Join");

  expect(await app.findByText("No spots left")).toBeOnTheScreen();
  expect(await readTestPlan(plan.id)).toMatchObject({
    state: "full",
    attendeeIds: [tomas.userId, priya.userId],
  });
});

it("shows others that the plan is full, without Join", async () => {
  const { university } = await createPlanForTwo(["tomas", "priya"], "full");
  const app = await openPlansTab(await createTestUser(university));

  await app.press(/Stats revision/);

  expect(await app.findByText(/This plan is full/)).toBeOnTheScreen();
  expect(app.getByText("Full")).toBeOnTheScreen();
  expect(app.queryByRole("button", { name: "Join" })).toBeNull();
});

it("opens again, live, when an attendee leaves", async () => {
  const { university, plan, tomas } = await createPlanForTwo(["tomas", "priya"], "full");
  const app = await openPlansTab(await createTestUser(university));
  await app.findByText("Full");

  await (await openTestSession(tomas)).call(leavePlanContract, { planId: plan.id });

  expect(await app.findByRole("button", { name: "Join" })).toBeOnTheScreen();
  expect((await readTestPlan(plan.id)).state).toBe("open");
});
