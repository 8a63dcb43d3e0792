import { act } from "@testing-library/react-native";
import { Failure } from "@domain/failure";
import { mediaReferenceSchema } from "@domain/media/mediaReference";
import { DAY_MS } from "@domain/time";
import { createTestCampus, suspendTestUser } from "../../../test/support/factories";
import {
  createPickedPhoto,
  isMediaStored,
  overridePicker,
} from "../../../test/support/mediaFactories";
import { readField } from "../../../test/support/peopleFactories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { waitUntil } from "../../../test/support/waitUntil";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

async function openEditor(options = {}) {
  const { maya } = await createTestCampus();
  const app = await renderAppAt("profile", maya, options);
  await app.press("Edit");
  return { maya, app };
}

it("saves the changes and shows them on the profile as typed", async () => {
  const { app } = await openEditor();

  await app.type("Name", "<b>hi</b> {{name}}");
  await app.type("Headline", FAMILY_EMOJI.repeat(80));
  await app.press("Add a link");
  await app.type("Link 1", "HTTPS://A.example");
  await app.press("Save");

  await app.findByText("Profile saved");
  expect(await app.findByText("<b>hi</b> {{name}}")).toBeOnTheScreen();
  expect(app.getByText(FAMILY_EMOJI.repeat(80))).toBeOnTheScreen();
  expect(app.getByRole("button", { name: "A.example" })).toBeOnTheScreen();
});

it("names the cause beside each invalid field", async () => {
  const { app } = await openEditor();

  await app.type("Name", "Maya\nChen");
  await app.type("Headline", FAMILY_EMOJI.repeat(81));
  await app.press("Add a link");
  await app.type("Link 1", "javascript:alert(1)");
  await app.press("Save");

  expect(await app.findByText("Keep this on one line.")).toBeOnTheScreen();
  expect(app.getByText("Use 80 characters or fewer.")).toBeOnTheScreen();
  expect(app.getByText("Use a web address that starts with https://")).toBeOnTheScreen();
});

it("uploads a new avatar", async () => {
  const overrideServices = overridePicker(async () => [await createPickedPhoto()]);
  const { maya, app } = await openEditor({ overrideServices });

  await app.press("Add a profile photo");
  await app.press("Choose a photo");
  await app.findByRole("button", { name: "Change profile photo" });
  await app.press("Save");

  await app.findByText("Profile saved");
  const avatar = mediaReferenceSchema.parse(await readField(`users/${maya.userId}`, "avatar"));
  expect(await isMediaStored(avatar)).toBe(true);
});

it("removes the uploaded photo of a failed save when the changes are discarded", async () => {
  const overrideServices = overridePicker(async () => [await createPickedPhoto()]);
  const { app } = await openEditor({ overrideServices });
  const { store } = app.services.media;
  const { upload } = store;
  const uploadSpy = jest
    .spyOn(store, "upload")
    .mockImplementationOnce(upload)
    .mockRejectedValue(new Failure("offline", ""));
  await app.press("Add a profile photo");
  await app.press("Choose a photo");
  await app.findByRole("button", { name: "Change profile photo" });
  await app.press("Save");
  await app.findByText(/Can't reach Quadside/);
  const key = uploadSpy.mock.calls[0][1].replace("/thumbnail-0", "");
  expect(await isMediaStored({ key })).toBe(true);

  await app.press("Back");
  await app.press("Discard");

  await waitUntil(async () => expect(await isMediaStored({ key })).toBe(false));
});

it("keeps what was typed when saving fails offline", async () => {
  const { app } = await openEditor();
  await app.type("Headline", "Bouldering by night");
  act(() => app.setOnline(false));

  await app.press("Save");

  expect(await app.findByText(/Can't reach Quadside/)).toBeOnTheScreen();
  expect(app.getByLabelText("Headline")).toHaveDisplayValue("Bouldering by night");
});

it("asks before discarding changes", async () => {
  const { app } = await openEditor();
  await app.type("Headline", "Bouldering by night");

  await app.press("Back");

  expect(await app.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("tells a suspended user why and until when, and does not save", async () => {
  const { maya, app } = await openEditor();

  await suspendTestUser(maya, Date.now() + DAY_MS);

  expect(await app.findByText(/suspended until .+ for spam/)).toBeOnTheScreen();
  expect(app.getByRole("button", { name: "Save" })).toBeDisabled();
});
