import { createDeviceDisk } from "../../../dev/headless/headlessServices";
import { createTestServices, openTestSession } from "../../../test/support/clients";
import { createTestCampus } from "../../../test/support/factories";
import { createPickedPhoto, isMediaStored } from "../../../test/support/mediaFactories";
import { waitUntil } from "../../../test/support/waitUntil";
import { abandonUpload, getUploadRemovalChannel } from "./abandonUpload";
import { stageMedia } from "./stagedMedia";
import { uploadMedia } from "./uploadMedia";

async function uploadPhoto() {
  const { maya } = await createTestCampus();
  const disk = createDeviceDisk();
  const session = await openTestSession(maya, createTestServices(disk));
  const staged = await stageMedia(session, await createPickedPhoto());
  return { maya, disk, session, staged, reference: await uploadMedia(session, staged) };
}

it("removes the staged files", async () => {
  const { session, staged } = await uploadPhoto();

  await abandonUpload(session, staged);

  expect(await session.services.media.stagingDirectory.listFiles()).toEqual([]);
});

it("removes an upload that was abandoned offline in an earlier run", async () => {
  const { maya, disk, session, staged, reference } = await uploadPhoto();
  session.services.connectivity.setOnline(false);
  await abandonUpload(session, staged);
  await session.close();
  expect(await isMediaStored(reference)).toBe(true);

  getUploadRemovalChannel(await openTestSession(maya, createTestServices(disk)));

  await waitUntil(async () => expect(await isMediaStored(reference)).toBe(false));
});
