// metro.transformer.js removes the code that this export does not need.
export { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
