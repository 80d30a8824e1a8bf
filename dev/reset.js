import { rm } from 'node:fs/promises';
import { DATA_DIRECTORY } from './server/dataDirectory.js';

await rm(DATA_DIRECTORY, { recursive: true, force: true });
console.log('Removed the development data. The next `npm run dev` creates new demo data.');
