import { countReasons, listDistinctPreviews } from "./evidence";

it("counts reasons with the most frequent first", () => {
  const counts = countReasons([{ reason: "spam" }, { reason: "nudity" }, { reason: "nudity" }]);

  expect(counts).toEqual([
    { reason: "nudity", count: 2 },
    { reason: "spam", count: 1 },
  ]);
});

it("lists one preview for each version that was reported", () => {
  const reports = ["Before", "Before", "After"].map((text) => ({
    preview: { text, media: [] },
    mediaKeys: [],
  }));

  expect(listDistinctPreviews(reports).map(({ text }) => text)).toEqual(["Before", "After"]);
});
