/** Keeps letters, digits and hyphens, so that the name is valid on every file system. */
export function buildFileName(parts, extension) {
  return `${parts.join('_').replace(/[^\p{L}\p{N}-]+/gu, '_')}.${extension}`;
}
