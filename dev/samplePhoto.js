import { encode as encodePng } from 'fast-png';

const WIDTH = 480;
const HEIGHT = 360;
const ROLL_DIAMETER = 120;
const FABRIC_COLOURS = [
  [238, 234, 224],
  [196, 200, 208],
  [222, 208, 182],
];

function getPixelColour(x, y, fabricColour) {
  const rowOffset = (Math.floor(y / ROLL_DIAMETER) * ROLL_DIAMETER) / 2;
  const radius = Math.hypot(
    ((x + rowOffset) % ROLL_DIAMETER) - ROLL_DIAMETER / 2,
    (y % ROLL_DIAMETER) - ROLL_DIAMETER / 2,
  );
  if (radius < 10 || radius > 58) {
    return [58, 52, 48];
  }
  return radius < 16
    ? [176, 132, 84]
    : fabricColour.map(
        channel => channel + Math.round(8 * Math.sin(radius * 1.5)),
      );
}

/** Returns the bytes of a PNG that shows the ends of stacked fabric rolls. */
export function drawSamplePhoto(colourIndex = 0) {
  const data = new Uint8Array(WIDTH * HEIGHT * 3);
  const fabricColour = FABRIC_COLOURS[colourIndex % FABRIC_COLOURS.length];
  for (let pixelIndex = 0; pixelIndex < WIDTH * HEIGHT; pixelIndex += 1) {
    data.set(
      getPixelColour(
        pixelIndex % WIDTH,
        Math.floor(pixelIndex / WIDTH),
        fabricColour,
      ),
      pixelIndex * 3,
    );
  }
  return encodePng({ width: WIDTH, height: HEIGHT, channels: 3, data });
}
