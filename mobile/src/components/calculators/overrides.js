/** An override replaces one person's prefilled inputs in a store-wide run. */

export function applyOverride(prefill, overrides) {
  const override = overrides.find(({ membershipId }) => membershipId === prefill.membershipId);
  return override ? { ...prefill, ...override, missingFields: [], isEdited: true } : prefill;
}

/** Returns `overrides` with `inputs` set for one person. */
export function setOverride(overrides, membershipId, inputs) {
  const others = overrides.filter((override) => override.membershipId !== membershipId);
  return [...others, { membershipId, inputs }];
}
