import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { SessionContext } from "@/hooks/contexts";
import "@/locales/i18n";
import { listVideoPlayers } from "../../../test/fakes/expoVideo";
import { openTestSession } from "../../../test/support/clients";
import { createTestCampus } from "../../../test/support/factories";
import { uploadTestPhoto, uploadTestVideo } from "../../../test/support/mediaFactories";
import { MediaViewerScreen } from "./MediaViewerScreen";

const Stack = createNativeStackNavigator();

let maya;
beforeAll(async () => {
  ({ maya } = await createTestCampus());
});

async function renderViewer(params) {
  const navigation = createNavigationContainerRef();
  render(
    <SessionContext value={await openTestSession(maya)}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="MediaViewer" component={MediaViewerScreen} initialParams={params} />
          <Stack.Screen name="Other">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </SessionContext>,
  );
  return navigation;
}

async function renderPlayingVideo() {
  const navigation = await renderViewer({ references: [await uploadTestVideo(maya)] });
  await waitFor(() => expect(listVideoPlayers()).toMatchObject([{ playing: true, muted: false }]));
  return { navigation, player: listVideoPlayers()[0] };
}

it("pages on from the photo that it opened at", async () => {
  const references = await Promise.all([maya, maya, maya].map(uploadTestPhoto));
  await renderViewer({ references, initialIndex: 1 });

  fireEvent.press(await screen.findByLabelText("Next"));

  expect(await screen.findByText("3 of 3")).toBeOnTheScreen();
});

it.each([
  ["Pause", { playing: false }],
  ["Turn sound off", { muted: true }],
])("applies %s to the video", async (label, expectedState) => {
  const { player } = await renderPlayingVideo();

  fireEvent.press(screen.getByLabelText(label));

  expect(player).toMatchObject(expectedState);
});

it("seeks the video from its position", async () => {
  const { player } = await renderPlayingVideo();
  player.playUntil(8);
  await screen.findByText("0:08 / 0:20", { includeHiddenElements: true });

  fireEvent(screen.getByLabelText("Playback position"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(player).toMatchObject({ currentTime: 13 });
});

it("pauses the video when another screen covers it", async () => {
  const { navigation, player } = await renderPlayingVideo();

  navigation.navigate("Other");

  await waitFor(() => expect(player.playing).toBe(false));
});
