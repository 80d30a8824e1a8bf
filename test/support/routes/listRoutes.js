const API_PREFIX = '/api/v1';

/** Express 5 keeps only a matcher for the path that a router is mounted at, so each is tried. */
const MOUNT_PATHS = [API_PREFIX, '/auth', '/.well-known'];

function getMountPath(layer) {
  if (layer.slash) return '';
  const mountPath = MOUNT_PATHS.find((path) => layer.matchers.some((matchPath) => matchPath(path)));
  if (!mountPath) throw new Error('A router is mounted at a path that MOUNT_PATHS does not list');
  return mountPath;
}

function collectRoutes(router, prefix) {
  return router.stack.flatMap((layer) => {
    if (layer.route) {
      const path = prefix + layer.route.path;
      return Object.keys(layer.route.methods).map((method) => ({ method, path }));
    }
    return layer.handle.stack ? collectRoutes(layer.handle, prefix + getMountPath(layer)) : [];
  });
}

/** Lists the app's routes under `/api/v1`, sorted, in the form `GET /stores/:storeId`. */
export function listRoutes(app) {
  return collectRoutes(app.router, '')
    .filter(({ path }) => path.startsWith(API_PREFIX))
    .map(({ method, path }) => `${method.toUpperCase()} ${path.slice(API_PREFIX.length)}`)
    .sort();
}
