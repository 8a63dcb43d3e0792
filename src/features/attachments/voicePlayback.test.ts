import { fakeAudio, resetFakeAudio } from "../../../test/fakes/expoAudio";
import { getVoicePlayback } from "./voicePlayback";

jest.mock("expo-audio", () => jest.requireActual("../../../test/fakes/expoAudio"));

const FIRST_NOTE = { id: "first", loadUri: async () => "file:///first.m4a" };
const SECOND_NOTE = { id: "second", loadUri: async () => "file:///second.m4a" };

let playback;
let closeSession;

beforeEach(() => {
  resetFakeAudio();
  playback = getVoicePlayback({ onClose: (cleanup) => (closeSession = cleanup) });
});

function listPlayingUris() {
  return fakeAudio.players.filter((player) => player.playing).map((player) => player.uri);
}

it("plays through the speaker, also in silent mode", async () => {
  await playback.play(FIRST_NOTE);

  expect(fakeAudio.mode).toMatchObject({ playsInSilentMode: true, allowsRecording: false });
});

it("stops one note when another starts", async () => {
  await playback.play(FIRST_NOTE);

  await playback.play(SECOND_NOTE);

  expect(listPlayingUris()).toEqual(["file:///second.m4a"]);
});

it("does not start a note whose download finishes after another has started", async () => {
  let finishDownload;
  const loadUri = () => new Promise((resolve) => (finishDownload = resolve));
  const slowStart = playback.play({ id: "slow", loadUri });
  await playback.play(SECOND_NOTE);

  finishDownload("file:///slow.m4a");
  await slowStart;

  expect(listPlayingUris()).toEqual(["file:///second.m4a"]);
});

it("resumes a paused note at its position", async () => {
  await playback.seek(FIRST_NOTE, 4);
  playback.pause();

  await playback.play(FIRST_NOTE);

  expect(fakeAudio.players).toMatchObject([{ playing: true, currentTime: 4 }]);
});

it("keeps the speed for the next note", async () => {
  await playback.play(FIRST_NOTE);
  playback.cycleRate();

  await playback.play(SECOND_NOTE);

  expect(fakeAudio.players.map((player) => player.playbackRate)).toEqual([1.5, 1.5]);
});

it("returns to normal speed after the fastest", () => {
  const rates = [1, 2, 3].map(() => {
    playback.cycleRate();
    return playback.store.getState().rate;
  });

  expect(rates).toEqual([1.5, 2, 1]);
});

it("releases the player at the end of the note", async () => {
  await playback.play(FIRST_NOTE);

  fakeAudio.players[0].emitStatus({ didJustFinish: true });

  expect(playback.store.getState().current).toBeNull();
  expect(fakeAudio.players[0].isReleased).toBe(true);
});

it("reports a failed download", async () => {
  await playback.play({ id: "lost", loadUri: () => Promise.reject(new Error("offline")) });

  expect(playback.store.getState().current).toMatchObject({ noteId: "lost", status: "failed" });
});

it("reports a file that cannot be decoded", async () => {
  await playback.play(FIRST_NOTE);

  fakeAudio.players[0].emitStatus({ error: "unsupported format" });

  expect(playback.store.getState().current).toMatchObject({ noteId: "first", status: "failed" });
});

it("stops when the session closes", async () => {
  await playback.play(FIRST_NOTE);

  closeSession();

  expect(listPlayingUris()).toEqual([]);
});
