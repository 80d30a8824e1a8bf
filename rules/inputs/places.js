import { z } from 'zod';
import {
  defineInteger,
  defineText,
  latitudeField,
  longitudeField,
  makeOptional,
  nameField,
} from './fields.js';

export const SEARCH_RADII_KM = [1, 3, 5];
export const DEFAULT_SEARCH_RADIUS_KM = 3;
export const MAX_PLACE_QUERY_LENGTH = 200;

export const placesQuery = z.object({ q: defineText({ maxLength: MAX_PLACE_QUERY_LENGTH }) });

export const nearbyQuery = z.object({
  lat: latitudeField,
  lng: longitudeField,
  radiusKm: z.coerce
    .number('places.validation.radius')
    .pipe(z.literal(SEARCH_RADII_KM, 'places.validation.radius'))
    .default(DEFAULT_SEARCH_RADIUS_KM),
  category: makeOptional(nameField),
  // The number of stores on the earlier pages.
  cursor: makeOptional(defineInteger({ min: 0, max: 100_000 })),
});
