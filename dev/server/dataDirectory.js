import { fileURLToPath } from 'node:url';

export const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));
