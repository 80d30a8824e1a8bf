import path from 'node:path';
import { restoreBackup } from '../backups.js';
import { loadStorageConfig } from '../config.js';
import { CommandError, runCommand } from '../runCommand.js';

await runCommand(async () => {
  const [sourceDirectory] = process.argv.slice(2);
  if (!sourceDirectory) throw new CommandError('Usage: npm run restore -- <backup directory>');
  const storage = loadStorageConfig();
  const replacedDirectory = await restoreBackup(storage, path.resolve(sourceDirectory), Date.now());
  console.log(`Restored ${sourceDirectory} into ${storage.dataDirectory}`);
  if (replacedDirectory) console.log(`The replaced data is in ${replacedDirectory}`);
});
