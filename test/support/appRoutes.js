import { readdir, readFile } from 'node:fs/promises';

const ROUTE_DIRECTORY = new URL('../../mobile/src/navigation/routes/', import.meta.url);
const NAMED_IMPORT_PATTERN = /^import (\{[^}]+\}) from '[^']+';$/gm;

/** Node cannot load the screens that a route file imports, so their bindings become undefined. */
async function importRouteFile(fileName) {
  const source = await readFile(new URL(fileName, ROUTE_DIRECTORY), 'utf8');
  const standaloneSource = source.replace(NAMED_IMPORT_PATTERN, 'const $1 = {};');
  return import(`data:text/javascript,${encodeURIComponent(standaloneSource)}`);
}

/** Returns the path pattern of each route that the app declares for `role`. */
export async function listAppPaths(role) {
  const fileNames = (await readdir(ROUTE_DIRECTORY)).filter((name) => name !== 'index.js');
  const routeFiles = await Promise.all(fileNames.map(importRouteFile));
  return routeFiles
    .flatMap((routeFile) => routeFile.routes)
    .filter((route) => route.role === undefined || route.role === role)
    .map((route) => `/${route.path}`);
}
