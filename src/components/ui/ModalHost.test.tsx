import { NavigationContainer, createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { useState, type ReactNode } from "react";
import { BackHandler } from "react-native";
import "@/locales/i18n";
import { ConfirmDialog } from "./ConfirmDialog";
import { ModalHost } from "./ModalHost";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { WindowOverlay } from "./WindowOverlay";

function TestSheet({ isOpen = true, onClose = () => {} }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Text>Sheet content</Text>
    </Sheet>
  );
}

function TestDialog() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Dialog content"
      message="Message"
      confirmLabel="Confirm"
      onConfirm={() => {}}
      onClose={() => setIsOpen(false)}
    />
  );
}

function TestOverlay({ isModal }: { isModal: boolean }) {
  return (
    <WindowOverlay isModal={isModal}>
      <Text>Overlay content</Text>
    </WindowOverlay>
  );
}

function TestHost({ modal, overlay }: { modal?: ReactNode; overlay?: ReactNode }) {
  return (
    <ModalHost overlays={overlay}>
      <Text>Screen content</Text>
      {modal}
    </ModalHost>
  );
}

afterEach(() => jest.restoreAllMocks());

// The queries skip what a screen reader cannot reach.
describe("screen readers", () => {
  it.each([
    ["Sheet content", <TestHost key="sheet" modal={<TestSheet />} />],
    ["Dialog content", <TestHost key="dialog" modal={<TestDialog />} />],
    ["Overlay content", <TestHost key="overlay" overlay={<TestOverlay isModal />} />],
  ])("reach %s and not the screen below it", async (text, host) => {
    render(host);

    await screen.findByText(text);

    expect(screen.queryByText("Screen content")).toBeNull();
  });

  it.each([
    ["Sheet content", <TestSheet key="sheet" />],
    ["Dialog content", <TestDialog key="dialog" />],
  ])("do not reach %s below a modal overlay", async (text, modal) => {
    render(<TestHost modal={modal} />);
    await screen.findByText(text);

    screen.rerender(<TestHost modal={modal} overlay={<TestOverlay isModal />} />);

    expect(screen.queryByText(text)).toBeNull();
  });

  it("reach the screen again when the sheet closes", async () => {
    render(<TestHost modal={<TestSheet />} />);
    await screen.findByText("Sheet content");

    screen.rerender(<TestHost modal={<TestSheet isOpen={false} />} />);

    expect(screen.getByText("Screen content")).toBeOnTheScreen();
  });

  it("reach the screen below an overlay that is not modal", () => {
    render(<TestHost overlay={<TestOverlay isModal={false} />} />);

    expect(screen.getByText("Screen content")).toBeOnTheScreen();
  });
});

describe("the back button", () => {
  async function pressBackButton(modal: ReactNode, text: string) {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    render(<TestHost modal={modal} />);
    await screen.findByText(text);
    await act(async () =>
      addListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }),
    );
  }

  it("closes a dialog", async () => {
    await pressBackButton(<TestDialog />, "Dialog content");

    expect(screen.queryByText("Dialog content")).toBeNull();
  });

  it("closes a sheet", async () => {
    const onClose = jest.fn();

    await pressBackButton(<TestSheet onClose={onClose} />, "Sheet content");

    expect(onClose).toHaveBeenCalled();
  });
});

it("closes a dialog when another screen opens", async () => {
  type TestRoutes = { First: undefined; Second: undefined };
  const Stack = createNativeStackNavigator<TestRoutes>();
  const navigation = createNavigationContainerRef<TestRoutes>();
  render(
    <NavigationContainer ref={navigation}>
      <ModalHost>
        <Stack.Navigator>
          <Stack.Screen name="First" component={TestDialog} />
          <Stack.Screen name="Second">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </ModalHost>
    </NavigationContainer>,
  );
  await screen.findByText("Dialog content");

  await act(async () => navigation.navigate("Second"));

  expect(screen.queryByText("Dialog content")).toBeNull();
});
