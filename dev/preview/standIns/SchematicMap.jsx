import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../src/theme/index.js';

// The SVG origin is the middle of the map. Markers are kept within this many units of it.
const VISIBLE_RADIUS = 60;
const VIEW_BOX = { x: -200, y: -100, width: 400, height: 200 };
const MIN_DEGREES_PER_UNIT = 0.00001;
const PIN_PATH = 'M0 0C-3-8-11-13-11-21a11 11 0 0 1 22 0C11-13 3-8 0 0Z';

function fitViewport(points) {
  const [latitudeRange, longitudeRange] = ['latitude', 'longitude'].map(
    axis => {
      const values = points.map(point => point[axis]);
      const [min, max] = [Math.min(...values), Math.max(...values)];
      return { middle: (min + max) / 2, radius: (max - min) / 2 };
    },
  );
  return {
    latitude: latitudeRange.middle,
    longitude: longitudeRange.middle,
    degreesPerUnit: Math.max(
      MIN_DEGREES_PER_UNIT,
      latitudeRange.radius / VISIBLE_RADIUS,
      longitudeRange.radius / VISIBLE_RADIUS,
    ),
  };
}

function projectPoint({ latitude, longitude }, viewport) {
  return {
    x: (longitude - viewport.longitude) / viewport.degreesPerUnit,
    y: (viewport.latitude - latitude) / viewport.degreesPerUnit,
  };
}

function isInView(point, viewport) {
  const { x, y } = projectPoint(point, viewport);
  return (
    Math.abs(x) <= VIEW_BOX.width / 2 && Math.abs(y) <= VIEW_BOX.height / 2
  );
}

function Streets() {
  const colors = useColors();
  const patternId = useId();
  return (
    <g fill="none">
      <pattern
        id={patternId}
        width="96"
        height="72"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-12)"
      >
        <rect width="96" height="72" fill={colors.background} />
        <path
          d="M3 3h52v28H3zM61 3h32v44H61zM3 37h22v32H3zM31 37h24v32H31zM61 53h32v16H61z"
          fill={colors.neutralBackground}
        />
      </pattern>
      <rect {...VIEW_BOX} fill={`url(#${patternId})`} />
      <rect
        x="-131"
        y="-69"
        width="90"
        height="66"
        rx="4"
        transform="rotate(-12)"
        fill={colors.successBackground}
      />
      <path
        d="M150-110C90-50 170 10 80 110"
        stroke={colors.infoBackground}
        strokeWidth="28"
      />
      <path
        d="M-210 80L210-10"
        stroke={colors.warningBackground}
        strokeWidth="10"
      />
    </g>
  );
}

/** The LocationMap of the preview: true marker positions over invented streets, with no tiles. */
export function SchematicMap({ markers, center, onPick, style }) {
  const colors = useColors();
  const [viewport, setViewport] = useState(() =>
    fitViewport([center, ...markers]),
  );
  if (!markers.every(marker => isInView(marker, viewport))) {
    setViewport(fitViewport(markers));
  }

  function handleClick({ clientX, clientY, currentTarget }) {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM().inverse(),
    );
    onPick({
      latitude: viewport.latitude - y * viewport.degreesPerUnit,
      longitude: viewport.longitude + x * viewport.degreesPerUnit,
    });
  }

  return (
    <View style={[styles.frame, style]}>
      <svg
        role="img"
        aria-label="Map"
        width="100%"
        height="100%"
        viewBox={Object.values(VIEW_BOX).join(' ')}
        preserveAspectRatio="xMidYMid slice"
        onClick={onPick && handleClick}
      >
        <Streets />
        {markers.map(marker => {
          const { x, y } = projectPoint(marker, viewport);
          return (
            <g key={marker.id} transform={`translate(${x} ${y})`}>
              <title>{marker.title}</title>
              <path
                d={PIN_PATH}
                fill={marker.color}
                stroke={colors.surface}
                strokeWidth="2"
              />
              <circle cy="-21" r="4" fill={colors.surface} />
            </g>
          );
        })}
      </svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
