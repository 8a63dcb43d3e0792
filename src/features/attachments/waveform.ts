export const WAVEFORM_BAR_COUNT = 24;

/** Quieter than this is room noise. */
const SILENCE_DECIBELS = -50;

/** Maps the recorder's metering, from -160 to 0 dBFS, to a level from 0 to 1. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Averages or repeats `levels` to get `WAVEFORM_BAR_COUNT` bars, the loudest at full height. */
export function createWaveform(levels: number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  const means = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const start = Math.floor(index * levelsPerBar);
    const end = Math.max(start + 1, Math.floor((index + 1) * levelsPerBar));
    return levels.slice(start, end).reduce((sum, level) => sum + level, 0) / (end - start);
  });
  const peak = Math.max(...means) || 1;
  return means.map((mean) => Number((mean / peak).toFixed(2)));
}

/** The last `WAVEFORM_BAR_COUNT` levels, with silence before the start of the recording. */
export function listRecentLevels(levels: number[]): number[] {
  const silence = Array.from({ length: WAVEFORM_BAR_COUNT }, () => 0);
  return [...silence, ...levels.slice(-WAVEFORM_BAR_COUNT)].slice(-WAVEFORM_BAR_COUNT);
}
