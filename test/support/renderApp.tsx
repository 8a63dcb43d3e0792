import { fireEvent, render, type RenderResult } from "@testing-library/react-native";
import { App } from "@/App";
import type { AppServices } from "@/services/AppServices";
import type { Identity } from "@/services/session/identity";
import { storeTestLogin } from "../../dev/accounts/testLogin";
import { createDeviceDisk, type DeviceDisk } from "../../dev/headless/headlessServices";
import { createLocalPush } from "../../dev/push/localPush";
import { createFakeCallTransport } from "../fakes/callTransport";
import { FakeDateTimePicker } from "../fakes/FakeDateTimePicker";
import { addCleanup } from "./cleanup";
import { createTestServices } from "./clients";
import { createNetworkProxy, type NetworkProxy } from "./networkProxy";

interface RenderOptions {
  /** Pass an earlier app's `disk` to restart it. */
  disk?: DeviceDisk;
  isOnline?: boolean;
  /** Replaces some of the services, given the default ones. */
  overrideServices?(services: AppServices): Partial<AppServices>;
}

/** One phone. Query it through its own methods, since a test may render two. */
export interface TestApp extends RenderResult {
  services: AppServices;
  disk: DeviceDisk;
  proxy: NetworkProxy;
  /** Airplane mode: cuts the connections and tells the app. */
  setOnline(isOnline: boolean): void;
  /** Waits for the enabled button or tab with this accessible name, and presses the last match. */
  press(name: string | RegExp): Promise<void>;
  /** Waits for the field with this label, and replaces its text. */
  type(label: string | RegExp, text: string): Promise<void>;
}

function getLast<Element>(elements: Element[]): Element {
  const element = elements.at(-1);
  if (element === undefined) throw new Error("elements is empty");
  return element;
}

/** Renders the whole app against the emulators, signed in as `user`, or signed out for null. */
export async function renderApp(
  user: Identity | null,
  { disk = createDeviceDisk(), isOnline = true, overrideServices }: RenderOptions = {},
): Promise<TestApp> {
  const proxy = await createNetworkProxy();
  const headlessServices = createTestServices(disk, proxy.address);
  const defaultServices: AppServices = {
    ...headlessServices,
    push: createLocalPush(proxy.address),
    callTransport: createFakeCallTransport(),
    setColorScheme: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
  };
  const services = { ...defaultServices, ...overrideServices?.(defaultServices) };

  function setOnline(isNowOnline: boolean): void {
    proxy.setMode(isNowOnline ? "up" : "down");
    headlessServices.connectivity.setOnline(isNowOnline);
  }

  if (user) await storeTestLogin(services, user);
  setOnline(isOnline);
  const view = render(<App services={services} />);
  addCleanup(view.unmount);

  return {
    ...view,
    services,
    disk,
    proxy,
    setOnline,
    async press(name) {
      const matches = await view.findAllByRole(/^(button|tab|link)$/, { name, disabled: false });
      fireEvent.press(getLast(matches));
    },
    async type(label, text) {
      fireEvent.changeText(getLast(await view.findAllByLabelText(label)), text);
    },
  };
}
