import { memo } from 'react';
import { ReadingGuide } from '../../components/Prompter/ReadingGuide.js';
import { ScriptLine } from '../../components/Prompter/ScriptLine.js';
import { ScrollLayer } from '../../components/Prompter/ScrollLayer.js';
import {
  useMarkedRange,
  useViewportField,
} from '../../hooks/useVisibleScript.js';
import { clampToRange } from '../../utils/range.js';

// The only component that renders when the script scrolls.
const VisibleLines = ({ viewport, playback, parsedScript, geometry }) => {
  const lines = useViewportField(viewport, 'lines');
  const markedRange = useMarkedRange(playback, parsedScript);

  return lines.map(line => {
    // Clamped to the line, so that only the lines with the mark render again.
    const lineRange = { min: line.start, max: line.end };
    return (
      <ScriptLine
        key={line.start}
        line={line}
        geometry={geometry}
        markStart={clampToRange(markedRange.start, lineRange)}
        markEnd={clampToRange(markedRange.end, lineRange)}
      />
    );
  });
};

export const VisibleScript = memo(
  ({ playback, parsedScript, scroll, liveFontSize }) => {
    const { viewport, scrollY } = scroll;
    const geometry = useViewportField(viewport, 'geometry');
    return (
      <>
        <ReadingGuide geometry={geometry} />
        <ScrollLayer
          geometry={geometry}
          scrollY={scrollY}
          liveFontSize={liveFontSize}
        >
          <VisibleLines
            viewport={viewport}
            playback={playback}
            parsedScript={parsedScript}
            geometry={geometry}
          />
        </ScrollLayer>
      </>
    );
  },
);
