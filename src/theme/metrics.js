export const spacing = {
  xxs: 2,
  xs: 4,
  label: 6,
  sm: 8,
  md: 12,
  card: 14,
  gutter: 16,
  field: 18,
  lg: 24,
  xl: 32,
};

export const radii = {
  mark: 3,
  boardTile: 8,
  input: 12,
  button: 14,
  card: 16,
  sheet: 20,
  hero: 28,
  pill: 999,
};

export const sizes = {
  border: 1,
  focusBorder: 2,
  dot: 8,
  bar: 8,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 34,
  countBadge: 18,
  tabDisc: 34,
  logo: 36,
  iconTile: 40,
  touchTarget: 44,
  avatarSmall: 28,
  avatar: 44,
  avatarMedium: 56,
  avatarLarge: 88,
  input: 50,
  multilineInput: 116,
  amountInput: 280,
  button: 52,
  thumbnail: 64,
  listRow: 68,
  ringInner: 72,
  ringOuter: 100,
  summaryCard: 150,
  owedCard: 194,
  cardPhoto: 116,
  heroPhoto: 170,
  cardForm: 264,
  emptyState: 320,
  slot: 44,
  timeLabel: 50,
  minBoardColumn: 72,
  sheetHandle: 40,
  sheetDismissDistance: 96,
  // The narrowest that a flexible cell gets before its row wraps.
  minCell: 120,
  // The narrowest that a list row's text gets before its trailing element moves below it.
  minRowText: 100,
  minDateCell: 160,
  // Room below the caret for the rest of its field and an error line, or a row of suggestions.
  caretClearance: 48,
  suggestionClearance: 104,
};

/** The style that centers content on a screen wider than a phone. */
export const READABLE_COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
};

export const opacities = { pressed: 0.65, disabled: 0.5 };

// The cap on text scaling where the container cannot grow, such as a tab or a badge.
export const COMPACT_FONT_SCALE = 1.2;
