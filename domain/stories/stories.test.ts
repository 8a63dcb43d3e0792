import fc from "fast-check";
import { DAY_MS } from "../time";
import { findPlaybackPosition, getOpeningStory, getStoryDurationMs } from "./playback";
import { groupStories } from "./storyGroups";

const NOW = DAY_MS;

/** `a1` is author a's story, created at time 1. */
function createStory(id, overrides = {}) {
  return { id, authorId: id[0], createdAt: Number(id.slice(1)), hidden: false, ...overrides };
}

function createGroups(storyIds, seenIds = []) {
  return groupStories(
    storyIds.map((id) => createStory(id)),
    new Set(seenIds),
    NOW,
  );
}

function listIds(groups) {
  return groups.map((group) => group.stories.map((story) => story.id));
}

describe("groupStories", () => {
  it("puts the latest author first, and each author's stories oldest first", () => {
    expect(listIds(createGroups(["a2", "b3", "a1"]))).toEqual([["b3"], ["a1", "a2"]]);
  });

  it("puts authors with something unseen before the rest", () => {
    expect(listIds(createGroups(["a1", "a2", "b3"], ["a1", "b3"]))).toEqual([["a1", "a2"], ["b3"]]);
  });

  it("drops a story at exactly 24 hours", () => {
    expect(listIds(createGroups(["a0", "a1"]))).toEqual([["a1"]]);
  });

  it("drops a hidden story", () => {
    expect(groupStories([createStory("a1", { hidden: true })], new Set(), NOW)).toEqual([]);
  });
});

describe("getStoryDurationMs", () => {
  it.each([
    ["a photo, whatever its text", "photo", 2000, 5000],
    ["a video, which ends by itself", "video", 0, null],
    ["short text", "none", 10, 5000],
    ["longer text", "none", 200, 10_000],
    ["the longest text", "none", 2000, 15_000],
  ])("times %s", (_, mediaType, textLength, expectedMs) => {
    expect(getStoryDurationMs({ mediaType, text: "x".repeat(textLength) })).toBe(expectedMs);
  });
});

describe("findPlaybackPosition", () => {
  const findPosition = (groups, id) => findPlaybackPosition(groups, ["a", "b"], createStory(id));

  it("continues at the next author's first unseen story", () => {
    expect(findPosition(createGroups(["a1", "b2", "b3"], ["b2"]), "a1").next.id).toBe("b3");
  });

  it("goes back to the previous author's last story", () => {
    expect(findPosition(createGroups(["a1", "a2", "b3"]), "b3").previous.id).toBe("a2");
  });

  it.each([
    ["the author's next story", ["a1", "a3", "b4"], "a3"],
    ["the next author", ["a1", "b4"], "b4"],
  ])("moves to %s when the current story is gone", (_, storyIds, expectedId) => {
    expect(findPosition(createGroups(storyIds), "a2").story.id).toBe(expectedId);
  });

  it("ends when the last story is gone", () => {
    expect(findPosition(createGroups(["a1"]), "b2")).toBeNull();
  });

  it("plays every story once, although watching reorders the groups", () => {
    const storyIdLists = fc.uniqueArray(fc.stringMatching(/^[a-d][1-9]$/));

    fc.assert(
      fc.property(storyIdLists, (storyIds) => {
        const groups = createGroups(storyIds);
        const authorIds = groups.map((group) => group.authorId);
        const playedIds = [];
        for (let story = getOpeningStory(groups[0]); story;) {
          playedIds.push(story.id);
          story = findPlaybackPosition(createGroups(storyIds, playedIds), authorIds, story).next;
        }
        expect(playedIds).toEqual(listIds(groups).flat());
      }),
      { seed: 1 },
    );
  });
});
