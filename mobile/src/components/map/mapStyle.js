/** Sizes in pixels that the plain plot and the tile maps share. */
const PIN_RADIUS = 7;
const SELECTED_PIN_RADIUS = 11;
export const PIN_STROKE_WIDTH = 2;
export const RING_STROKE_WIDTH = 1.5;
export const RING_FILL_OPACITY = 0.1;

/** Returns every pin to draw, bottom first. Only the main pin has no `id`. */
export function listStyledPins({ center, pins, selectedPinId }, colors) {
  const storePins = pins.map(({ id, lat, lng }) => {
    const radius = id === selectedPinId ? SELECTED_PIN_RADIUS : PIN_RADIUS;
    return { id, lat, lng, radius, color: colors.goodSolid };
  });
  return [
    { lat: center.lat, lng: center.lng, radius: PIN_RADIUS + 2, color: colors.actionSolid },
    ...storePins.sort((first, second) => first.radius - second.radius),
  ];
}
