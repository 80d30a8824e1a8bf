/** Joins the parts of a caption, leaving out the falsy ones. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
