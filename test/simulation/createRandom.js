import { createHash } from 'node:crypto';

/** Random choices that depend only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}:${drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  function chooseElement(elements) {
    return elements[Math.floor(drawFraction() * elements.length)];
  }

  return {
    chooseElement,
    drawBoolean: probability => drawFraction() < probability,
    chooseWeightedKey: weightsByKey =>
      chooseElement(
        Object.entries(weightsByKey).flatMap(([key, weight]) =>
          Array(weight).fill(key),
        ),
      ),
  };
}
