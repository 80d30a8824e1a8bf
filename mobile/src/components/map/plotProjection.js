import { measureOffsetM, offsetPoint } from '@dangbeon/rules/coordinates.js';

const SCALE_STEPS_M = [10, 20, 50, 100, 200, 500, 1000, 2000, 5000];
const MAX_SCALE_WIDTH = 80;

/** Converts between points and the pixels of a north-up plot of `width` by `height`. */
export function createPlotProjection({ viewCenter, viewRadiusM }, { width, height }) {
  const pixelsPerMetre = Math.min(width, height) / 2 / viewRadiusM;

  function projectPoint(point) {
    const { eastM, northM } = measureOffsetM(viewCenter, point);
    return { x: width / 2 + eastM * pixelsPerMetre, y: height / 2 - northM * pixelsPerMetre };
  }

  function unprojectPixel({ x, y }) {
    return offsetPoint(viewCenter, {
      eastM: (x - width / 2) / pixelsPerMetre,
      northM: (height / 2 - y) / pixelsPerMetre,
    });
  }

  const scaleM = SCALE_STEPS_M.findLast((stepM) => stepM * pixelsPerMetre <= MAX_SCALE_WIDTH);
  return { width, height, pixelsPerMetre, scaleM, projectPoint, unprojectPixel };
}
