import { memo } from 'react';
import { ICON_SIZE } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';

const STROKE_WIDTHS = { header: 1.8, emptyState: 1.4 };

/** A Lucide icon. `size` names an entry of ICON_SIZE and `color` a palette role. */
export const AppIcon = memo(({ icon: Icon, size, color = 'ink' }) => {
  const palette = usePalette();
  return (
    <Icon
      size={ICON_SIZE[size]}
      strokeWidth={STROKE_WIDTHS[size] ?? 2}
      color={palette[color]}
    />
  );
});
