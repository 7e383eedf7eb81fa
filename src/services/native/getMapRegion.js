// About 1 km.
const MIN_SPAN_DEGREES = 0.01;
// Leaves room for a pin above its point.
const SPAN_SCALE = 2;

function getAxisRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * SPAN_SCALE, MIN_SPAN_DEGREES),
  };
}

/** Returns the map region that shows every `{ latitude, longitude }` of `points`. */
export function getMapRegion(points) {
  const latitudeRange = getAxisRange(points.map(point => point.latitude));
  const longitudeRange = getAxisRange(points.map(point => point.longitude));
  // MapKit throws for a span that is larger than the globe.
  return {
    latitude: latitudeRange.center,
    longitude: longitudeRange.center,
    latitudeDelta: Math.min(latitudeRange.span, 180),
    longitudeDelta: Math.min(longitudeRange.span, 360),
  };
}
