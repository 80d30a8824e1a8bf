/** Logs the route pattern, because the URL can hold ids, invite codes, coordinates and search text. */
export function logRequest(req, res, next) {
  const startedAt = performance.now();
  res.once('finish', () => {
    const durationMs = Math.round(performance.now() - startedAt);
    req.context.logger.debug(
      { method: req.method, route: req.route?.path, status: res.statusCode, durationMs },
      'Request completed',
    );
  });
  next();
}
