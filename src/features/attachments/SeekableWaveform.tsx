import { useMemo } from "react";
import { SeekBar, type SeekProps } from "@/components/media/SeekBar";
import { createWaveform } from "./waveform";
import { WaveformBars } from "./WaveformBars";

interface SeekableWaveformProps extends SeekProps {
  waveform: number[];
  color: string;
  /** Only the current note takes drags, so that the others can be swiped to reply. */
  isDraggable: boolean;
}

export function SeekableWaveform({ waveform, color, ...seekProps }: SeekableWaveformProps) {
  const levels = useMemo(() => createWaveform(waveform), [waveform]);
  const playedFraction = seekProps.positionSec / (seekProps.durationSec || 1);
  return (
    <SeekBar {...seekProps}>
      {(dragFraction) => (
        <WaveformBars
          levels={levels}
          color={color}
          playedFraction={dragFraction ?? playedFraction}
        />
      )}
    </SeekBar>
  );
}
