import { ICON_SIZE } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { Touchable } from './Touchable.js';

export const IconButton = ({
  icon: Icon,
  label,
  color = 'ink',
  ...touchableProps
}) => {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <Icon size={ICON_SIZE.header} strokeWidth={1.8} color={palette[color]} />
    </Touchable>
  );
};
