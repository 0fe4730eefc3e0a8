import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../theme/PaletteContext.js';
import { TEXT_VARIANTS } from '../../theme/Typography.js';

const MAX_FONT_SCALE = 1.6;

/** Interface text. `variant` names a type style and `color` a palette role. */
export const AppText = ({
  variant = 'body',
  color = 'ink',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}) => {
  const palette = usePalette();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
