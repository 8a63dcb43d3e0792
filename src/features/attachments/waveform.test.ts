import fc from "fast-check";
import { convertDecibelsToLevel, createWaveform, WAVEFORM_BAR_COUNT } from "./waveform";

const levelsArbitrary = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), {
  maxLength: 3000,
  size: "max",
});

it.each([
  [-160, 0],
  [-50, 0],
  [-25, 0.5],
  [0, 1],
  [3, 1],
])("converts %d dBFS to level %d", (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

it("creates a fixed number of levels in range from a recording of any length", () => {
  fc.assert(
    fc.property(levelsArbitrary, (levels) => {
      const validBars = createWaveform(levels).filter((bar) => bar >= 0 && bar <= 1);
      expect(validBars).toHaveLength(WAVEFORM_BAR_COUNT);
    }),
    { seed: 1 },
  );
});

it("keeps the order of loud and quiet parts", () => {
  const waveform = createWaveform([...Array(48).fill(0.1), ...Array(48).fill(0.4)]);

  expect(waveform).toEqual([...Array(12).fill(0.25), ...Array(12).fill(1)]);
});

it("repeats levels when there are fewer than bars", () => {
  expect(createWaveform([0, 0.8])).toEqual([...Array(12).fill(0), ...Array(12).fill(1)]);
});

it("keeps silence flat", () => {
  expect(createWaveform([])).toEqual(Array(WAVEFORM_BAR_COUNT).fill(0));
});
