import { memo } from 'react';
import { Text } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { FONT_FAMILY } from '../../theme/Typography.js';
import { splitLineSegments } from './lineSegments.js';

// The box is wider than the column, so text that is wider than predicted is never cut.
const EXTRA_WIDTH = 400;

/** One pre-broken line, positioned in layout coordinates. */
export const ScriptLine = memo(({ line, geometry, markStart, markEnd }) => {
  const styles = useStyles();
  const segments = splitLineSegments(line, markStart, markEnd);
  const baseColor = markStart >= line.end ? 'muted' : 'ink';
  const position = {
    top: line.top,
    left: geometry.isCentered ? -EXTRA_WIDTH / 2 : line.indent,
    width: geometry.columnWidth + EXTRA_WIDTH,
    fontSize: line.fontSize,
    lineHeight: line.height,
  };

  return (
    <Text
      testID="script-line"
      allowFontScaling={false}
      style={[
        styles.line,
        styles[line.weight],
        styles[baseColor],
        geometry.isCentered && styles.centered,
        position,
      ]}
    >
      {segments.map(({ text, color }, index) =>
        color === baseColor ? (
          text
        ) : (
          <Text key={index} style={styles[color]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
});

const useStyles = createStylesHook(palette => ({
  line: { position: 'absolute', textAlign: 'left' },
  centered: { textAlign: 'center' },
  regular: { fontFamily: FONT_FAMILY.regular },
  bold: { fontFamily: FONT_FAMILY.bold },
  ink: { color: palette.ink },
  muted: { color: palette.muted },
  info: { color: palette.info },
  caution: { color: palette.caution },
}));
