// Outfit's space is narrow, so the dot has two on each side. Only the last one can break the line.
const SEPARATOR = '\u00a0\u00a0·\u00a0 ';

/** Joins the non-empty parts of a secondary line: `112 cm · White`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(SEPARATOR);
}

export function joinLines(...lines) {
  return lines.filter(Boolean).join('\n');
}
