import path from 'node:path';

import { emailSchema } from '@domain/accounts/input';

import { createResetLink } from './accounts/password-resets';
import { backUpDatabase, restoreDatabase } from './database/backup';
import { openDatabase } from './database/database';
import { exitWithError } from './lib/errors';
import { loadSettings, type Settings } from './settings';

const USAGE = `Usage: npm run admin -- <command>

  operator-link <email>  Print a one-time link that sets an operator's password
  backup <file>          Write the database, pictures included, to a new file
  restore <file>         Replace the database with a backup; stop the server first`;

function issueOperatorLink(settings: Settings, emailArgument: string): string {
  const { data: email } = emailSchema.safeParse(emailArgument);
  if (!email) throw new Error(`"${emailArgument}" is not an email address.`);

  const database = openDatabase(settings.databaseFile);
  try {
    const { resetUrl } = createResetLink({ database, settings, now: Date.now }, email, { grantsOperator: true });
    return `Open this link within 24 hours to set the operator password for ${email}. It works once.\n${resetUrl}`;
  } finally {
    database.close();
  }
}

/** Returns the text to print. */
function runCommand([command, argument, ...extraArguments]: string[]): string {
  if (!argument || extraArguments.length > 0) throw new Error(USAGE);
  const settings = loadSettings(process.env);

  switch (command) {
    case 'operator-link':
      return issueOperatorLink(settings, argument);
    case 'backup':
      backUpDatabase(settings.databaseFile, path.resolve(argument));
      return `Backed up ${settings.databaseFile} to ${path.resolve(argument)}`;
    case 'restore': {
      const replacedDirectory = restoreDatabase(settings.databaseFile, path.resolve(argument));
      const note = replacedDirectory ? `\nThe previous database is in ${replacedDirectory}` : '';
      return `Restored ${settings.databaseFile}${note}`;
    }
    default:
      throw new Error(USAGE);
  }
}

try {
  process.stdout.write(`${runCommand(process.argv.slice(2))}\n`);
} catch (error) {
  exitWithError(error);
}
