/** Reports an unexpected error that no screen can show. */
export function reportError(error) {
  console.error(error);
}
