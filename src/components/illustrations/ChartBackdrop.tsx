import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { darkPalette } from '../../theme/palettes/dark';

const SEA = 'M215 -10C222 22 246 30 262 48C280 68 304 58 322 74C342 92 366 78 400 96V-10Z';
const RIVER =
  'M290 50C282 84 300 100 286 126C272 152 236 150 232 184C228 216 262 226 268 252C272 274 256 296 262 330S300 420 270 500S240 640 280 800';
const CANAL = 'M286 126C312 132 338 128 348 150C358 172 346 196 356 216C364 236 336 252 318 268L266 286';
const BROOKS =
  'M232 184C206 178 190 196 164 190S120 160 92 168M356 216L400 226M268 252C240 262 226 286 196 292M240 26C214 50 180 44 160 70S110 92 84 84';
const ROUTE = 'M288 84C290 100 294 112 286 126C312 132 338 128 348 150C358 172 346 196 356 216C364 236 336 252 318 268';

/** A dark chart with a route, which fills its parent behind a hero's title. */
export function ChartBackdrop(): ReactElement {
  const { colors, isDark } = useTheme();
  // The header is dark in every palette, so the light palette's map colours do not suit it.
  const { header: backgroundColor, onHeader } = colors;
  const { map } = isDark ? colors : darkPalette;
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 390 310"
      preserveAspectRatio="xMaxYMin meet"
      aria-hidden
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {[72, 48, 24].map(strokeWidth => (
          <Path key={strokeWidth} d={SEA} stroke={map.waterOffshore} strokeWidth={strokeWidth} opacity={0.16} />
        ))}
        <Path d={SEA} fill={map.waterOffshore} stroke={map.shoreline} strokeWidth={1.2} />
        <Path d={BROOKS} stroke={map.waterMinor} strokeWidth={2} opacity={0.8} />
        <Path d={RIVER} stroke={map.waterOffshore} strokeWidth={8} />
        <Path d={CANAL} stroke={map.waterOffshore} strokeWidth={5} />
        <Path d={ROUTE} stroke={map.routeCasing} strokeWidth={9} />
        <Path d={ROUTE} stroke={map.route} strokeWidth={4.5} />
      </G>
      <Defs>
        <LinearGradient id="topFade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={backgroundColor} />
          <Stop offset={1} stopColor={backgroundColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={60} fill="url(#topFade)" />
      <Circle cx={288} cy={84} r={7.5} fill={map.routeCasing} stroke={map.route} strokeWidth={4} />
      <Circle cx={318} cy={268} r={13} fill={onHeader} stroke={map.routeCasing} strokeWidth={2} />
      <Path
        d="M313.500 275V262H323L321 265.500L323 269H313.500"
        fill={map.routeCasing}
        stroke={map.routeCasing}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
