import { buildPlayerUrl, TODAY_URL } from '../domain/appLink';
import { MOOD_COLORS, PALETTE, SKY_COLORS } from '../styles/tokens';

/** Must equal the name in both widget plugins of app.json. */
export const WIDGET_NAME = 'DailyPause';

function getThemes(focus) {
  const [zenithColor, middleColor, horizonColor] = SKY_COLORS[focus];
  const lakeColors = { lake: zenithColor, lakeText: PALETTE.white, accent: PALETTE.accent };
  return {
    light: {
      ...lakeColors,
      sky: [PALETTE.white, horizonColor],
      ridge: middleColor,
      moon: MOOD_COLORS[5],
      text: PALETTE.navy,
    },
    dark: {
      ...lakeColors,
      sky: [zenithColor, middleColor],
      ridge: horizonColor,
      moon: PALETTE.moon,
      text: PALETTE.white,
    },
  };
}

/** Shown while there is no snapshot. */
export const EMPTY_WIDGET_CONTENT = {
  url: TODAY_URL,
  status: 'Stillmere',
  affirmation: 'A quiet place that’s only yours.',
  action: 'Get started',
  themes: getThemes('stress'),
};

/** Never contains null: iOS stores the content in UserDefaults, which rejects it. */
export function buildWidgetContent(snapshot, { streak, affirmation }) {
  return {
    url: buildPlayerUrl(snapshot.sessionId),
    status: streak > 0 ? `${streak}-day streak` : 'Take a moment',
    affirmation,
    action: snapshot.sessionTitle,
    themes: getThemes(snapshot.focus),
  };
}
