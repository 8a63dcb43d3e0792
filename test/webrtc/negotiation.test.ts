import { join } from "node:path";
import { build } from "esbuild";
import { launchBrowser } from "../../dev/preview/browser";
import { addCleanup } from "../support/cleanup";
import { waitUntil } from "../support/waitUntil";

let browser;
let bundle;

beforeAll(async () => {
  const entryPoints = [join(__dirname, "loopbackPeers.ts")];
  bundle = (await build({ entryPoints, bundle: true, write: false })).outputFiles[0].text;
  browser = await launchBrowser([
    "--allow-loopback-in-peer-connection",
    "--use-fake-ui-for-media-stream",
    "--disable-features=WebRtcHideLocalIpsWithMdns",
  ]);
});

afterAll(() => browser.close());

async function connectPeers() {
  const page = await browser.newPage({ permissions: ["microphone", "camera"] });
  addCleanup(() => page.close());
  // getUserMedia needs a secure origin. The route answers the request, so no socket opens.
  await page.route("**/*", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto("http://localhost/");
  await page.addScriptTag({ content: bundle });
  await page.evaluate("connectPeers()");
  const readStatus = (name) => page.evaluate(`${name}.readStatus()`);
  await waitUntil(async () => expect((await readStatus("answerer")).isConnected).toBe(true));
  return { page, readStatus };
}

async function waitForMoreAudio(readStatus, name) {
  const { audioPacketCount } = await readStatus(name);
  await waitUntil(async () =>
    expect((await readStatus(name)).audioPacketCount).toBeGreaterThan(audioPacketCount + 5),
  );
}

it("carries audio in both directions", async () => {
  const { readStatus } = await connectPeers();
  await waitForMoreAudio(readStatus, "offerer");
  await waitForMoreAudio(readStatus, "answerer");
});

it.each([
  ["offerer", "answerer"],
  ["answerer", "offerer"],
])("shows the picture of a camera that the %s turns on mid-call", async (sender, receiver) => {
  const { page, readStatus } = await connectPeers();
  await page.evaluate(`${sender}.startCamera()`);
  await waitUntil(async () => expect((await readStatus(receiver)).videoWidth).toBeGreaterThan(0));
});

it.each([
  ["the offerer", "offerer.restartIce()"],
  ["the answerer", "answerer.restartIce()"],
  ["both at once", "offerer.restartIce(); answerer.restartIce()"],
])("carries audio after an ICE restart by %s", async (_, script) => {
  const { page, readStatus } = await connectPeers();
  const { remoteIceUsername: earlierUsername } = await readStatus("offerer");
  await page.evaluate(script);
  await waitUntil(async () => {
    const status = await readStatus("offerer");
    expect(status.remoteIceUsername).not.toBe(earlierUsername);
    expect(status).toMatchObject({ isConnected: true, isStable: true });
  });
  await waitForMoreAudio(readStatus, "offerer");
});
