import { area, curveBasis } from 'd3-shape';
import { createSeededRandom } from '../domain/random';

const RIDGE_POINT_COUNT = 6;
const RIDGE_HEIGHT_RATIOS = [1, 0.72, 0.34];
const SQUARE_POINTS_PER_STAR = 2600;

/** Computes the geometry of a landscape. Equal arguments give equal shapes. */
export function createLandscapeShapes({ seed, width, height, horizonRatio, moonXRatio }) {
  const getRandom = createSeededRandom(seed);
  const horizonY = height * horizonRatio;
  const unit = Math.min(width, height);
  const maxRidgeHeight = unit * 0.22;

  const ridgePaths = RIDGE_HEIGHT_RATIOS.map((heightRatio) => {
    // Peaks and valleys alternate; phase decides which comes first.
    const phase = Math.round(getRandom());
    const points = Array.from({ length: RIDGE_POINT_COUNT }, (_, index) => [
      width * ((1.2 * index) / (RIDGE_POINT_COUNT - 1) - 0.1),
      horizonY -
        maxRidgeHeight *
          heightRatio *
          ((index + phase) % 2 === 0 ? getRandom(0.6, 1.25) : getRandom(0, 0.45)),
    ]);
    return area()
      .curve(curveBasis)
      .y0(horizonY + 0.5)(points);
  });

  const seededMoonXRatio = getRandom(0.24, 0.76);
  const moon = {
    x: width * (moonXRatio ?? seededMoonXRatio),
    y: horizonY - unit * getRandom(0.21, 0.27),
    radius: unit * 0.04 + 5,
  };

  const ripples = [1.6, 1.1, 0.6].map((widthRatio, index) => ({
    x: moon.x - moon.radius * (widthRatio + getRandom(-0.3, 0.3)),
    y: horizonY + (index + 1) * (unit * 0.025 + 2),
    width: moon.radius * widthRatio * 2,
    opacity: 0.55 - index * 0.15,
  }));

  const starCount = 6 + Math.round((width * horizonY) / SQUARE_POINTS_PER_STAR);
  const stars = Array.from({ length: starCount }, () => ({
    x: getRandom(0, width),
    y: getRandom(0, horizonY * 0.6),
    radius: getRandom(0.4, 0.6 + unit / 600),
    opacity: getRandom(0.25, 0.8),
  }));

  return { horizonY, ridgePaths, moon, ripples, stars };
}
