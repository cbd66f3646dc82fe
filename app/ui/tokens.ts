import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { bubbleTail: 5, control: 12, card: 18, full: 999 } as const;

export const typography = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export const MIN_TOUCH_SIZE = 44;
/** The largest text scale in bars and headers, which do not scroll. Content has no limit. */
export const MAX_BAR_FONT_SCALE = 1.2;
export const MAX_CONTENT_WIDTH = 600;
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.2)';
