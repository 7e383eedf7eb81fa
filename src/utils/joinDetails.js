/** Joins the non-empty parts of a secondary line: `112 cm · White`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
