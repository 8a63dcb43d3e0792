import { waitFor } from "@testing-library/react-native";
import { createTestCampus } from "../support/factories";
import { createTestPost } from "../support/feedFactories";
import { listShownImageUris } from "../support/imageQueries";
import { uploadTestPhoto } from "../support/mediaFactories";
import { renderApp } from "../support/renderApp";

it("shows a photo whose URL fails twice and then succeeds, without any action", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestPost(tomas, { media: [await uploadTestPhoto(tomas)] });
  const getUrl = jest.fn();

  const app = await renderApp(maya, {
    overrideServices({ media }) {
      const getMissingUrl = (key) => media.store.getUrl(`${key}-missing`);
      getUrl
        .mockImplementationOnce(getMissingUrl)
        .mockImplementationOnce(getMissingUrl)
        .mockImplementation(media.store.getUrl);
      return { media: { ...media, store: { ...media.store, getUrl } } };
    },
  });

  await waitFor(() => expect(listShownImageUris(app)).toHaveLength(1));
  expect(getUrl).toHaveBeenCalledTimes(3);
});
