import { createBackup, deleteExpiredBackups } from '../backups.js';
import { loadStorageConfig } from '../config.js';
import { runCommand } from '../runCommand.js';

await runCommand(async () => {
  const storage = loadStorageConfig();
  console.log(`Created ${await createBackup(storage, Date.now())}`);
  for (const name of await deleteExpiredBackups(storage, Date.now())) {
    console.log(`Deleted expired backup ${name}`);
  }
});
