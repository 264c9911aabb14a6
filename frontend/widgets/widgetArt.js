/** The geometry of the Android widget, which the picture on the help screen shares. */

export const WIDGET_RADIUS = 22;
export const WIDGET_PADDING = 14;
export const LAKE_HEIGHT = 48;
/** Where the text on the lake starts, to the right of the play symbol. */
export const ACTION_INSET = 48;

/** The height taken by the top padding, the streak, the near ridge and the lake. */
const FIXED_HEIGHT = WIDGET_PADDING + 20 + 7 + LAKE_HEIGHT;
const MIN_MEDIUM_WIDTH = 250;
const SMALL_LAYOUT = { moonRadius: 8, fontSize: 13, textInset: WIDGET_PADDING };
const MEDIUM_LAYOUT = { moonRadius: 19, fontSize: 17, textInset: 72 };

/** textInset keeps the affirmation clear of the moon, and lineCount keeps it above the ridge. */
export function getWidgetLayout(width, height) {
  const layout = width < MIN_MEDIUM_WIDTH ? SMALL_LAYOUT : MEDIUM_LAYOUT;
  const lineHeight = layout.fontSize * 1.2;
  const lineCount = Math.max(1, Math.floor((height - FIXED_HEIGHT) / lineHeight));
  return { ...layout, lineHeight, lineCount };
}

/** Returns an SVG document with the sky, moon, ridges, lake and play symbol. */
export function drawWidgetArt({ width, height, theme }) {
  const { moonRadius } = getWidgetLayout(width, height);
  const moonX = width - WIDGET_PADDING - moonRadius;
  const moonY = WIDGET_PADDING + moonRadius;
  const horizonY = height - LAKE_HEIGHT;
  const playY = height - LAKE_HEIGHT / 2 - 2;
  const gradientId = `sky${theme.sky.join('').replaceAll('#', '')}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <defs>
      <linearGradient id="${gradientId}" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${theme.sky[0]}" />
        <stop offset="1" stop-color="${theme.sky[1]}" />
      </linearGradient>
    </defs>
    <rect width="${width}" height="${horizonY + 1}" fill="url(#${gradientId})" />
    <circle cx="${moonX}" cy="${moonY}" r="${moonRadius * 1.5}" fill="${theme.moon}" opacity="0.2" />
    <circle cx="${moonX}" cy="${moonY}" r="${moonRadius}" fill="${theme.moon}" />
    <ellipse cx="${width * 0.78}" cy="${horizonY + 8}" rx="${width * 0.42}" ry="22" fill="${theme.ridge}" opacity="0.6" />
    <ellipse cx="${width * 0.2}" cy="${horizonY + 8}" rx="${width * 0.5}" ry="15" fill="${theme.lake}" />
    <rect y="${horizonY}" width="${width}" height="${LAKE_HEIGHT}" fill="${theme.lake}" />
    <circle cx="27" cy="${playY}" r="13" fill="${theme.accent}" />
    <path d="M23.5 ${playY - 5.5}l9 5.5l-9 5.5z" fill="${theme.lake}" />
  </svg>`;
}
