import dotenv from 'dotenv';

const ENV_FILE = new URL('../.env', import.meta.url);

/** A failure that the operator can fix, so its message is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs a command-line entry point. Variables of the environment take precedence over `.env`. */
export async function runCommand(main) {
  dotenv.config({ path: ENV_FILE, quiet: true });
  // The database, photos and backups are readable only by the account that runs the server.
  process.umask(0o077);
  try {
    await main();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
