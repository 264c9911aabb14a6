import { memo, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { PALETTE, SKY_COLORS } from '../styles/tokens';
import { createLandscapeShapes } from './landscapeShapes';

/** Stillmere's artwork. seed determines the shapes and focus determines the colors. */
export const Landscape = memo(function Landscape({
  seed,
  focus,
  width,
  height,
  horizonRatio = 0.62,
  moonXRatio,
  hasMoon = true,
}) {
  const id = useId();
  const [zenithColor, middleColor, horizonColor] = SKY_COLORS[focus];
  const { horizonY, ridgePaths, moon, ripples, stars } = createLandscapeShapes({
    seed,
    width,
    height,
    horizonRatio,
    moonXRatio,
  });
  const ridgeFills = [
    { fill: middleColor, opacity: 1 },
    { fill: zenithColor, opacity: 0.6 },
    { fill: zenithColor, opacity: 0.92 },
  ];

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={zenithColor} />
          <Stop offset="0.62" stopColor={middleColor} />
          <Stop offset="1" stopColor={horizonColor} />
        </LinearGradient>
        <LinearGradient id={`${id}lake`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={horizonColor} stopOpacity="0.62" />
          <Stop offset="0.3" stopColor={middleColor} stopOpacity="0.75" />
          <Stop offset="0.85" stopColor={middleColor} stopOpacity="0" />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={zenithColor} />
      <Rect width={width} height={horizonY} fill={`url(#${id}sky)`} />
      <Rect y={horizonY} width={width} height={height - horizonY} fill={`url(#${id}lake)`} />
      <G fill={PALETTE.moon}>
        {stars.map((star, index) => (
          <Circle key={index} cx={star.x} cy={star.y} r={star.radius} opacity={star.opacity} />
        ))}
      </G>
      {hasMoon && (
        <G fill={PALETTE.moon}>
          <Circle cx={moon.x} cy={moon.y} r={moon.radius * 2.3} opacity={0.08} />
          <Circle cx={moon.x} cy={moon.y} r={moon.radius * 1.55} opacity={0.14} />
          <Circle cx={moon.x} cy={moon.y} r={moon.radius} />
          {ripples.map((ripple, index) => (
            <Rect key={index} {...ripple} height={moon.radius / 9} rx={moon.radius / 18} />
          ))}
        </G>
      )}
      {ridgePaths.map((ridgePath, index) => (
        <Path key={index} d={ridgePath} {...ridgeFills[index]} />
      ))}
    </Svg>
  );
});
