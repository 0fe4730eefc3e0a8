export const SPACING = {
  xxs: 4,
  xs: 8,
  sm: 12,
  row: 14,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  listEnd: 40,
};

export const RADIUS = {
  control: 8,
  tile: 10,
  card: 12,
  mainAction: 14,
  dialog: 16,
  pill: 20,
};

export const ICON_SIZE = {
  inline: 16,
  tile: 18,
  control: 20,
  header: 22,
  emptyState: 40,
};

export const OPACITY = { pressed: 0.7, disabled: 0.5 };

export const SHADOW = {
  header: '0 1px 2px rgba(0, 0, 0, 0.04)',
  dialog: '0 8px 16px rgba(0, 0, 0, 0.18)',
};

export const MIN_TOUCH_SIZE = 44;

export const HEADER_HEIGHT = 56;

/** Lists and forms are centred at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 680;

/** Screen widths: below `narrow` labels are shortened, and from `wide` each bar is one row. */
export const BREAKPOINT = { narrow: 375, wide: 560 };
