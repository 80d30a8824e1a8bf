/**
 * Localizes zod issues.
 * @returns {Record<string, string>} The first message per dotted field path. An issue about the
 *   whole input has the path `body`.
 */
export function translateIssues(issues, t) {
  const fields = {};
  for (const issue of issues) {
    fields[issue.path.join('.') || 'body'] ??= t(issue.message, issue.params);
  }
  return fields;
}
