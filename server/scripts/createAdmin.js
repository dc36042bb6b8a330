import promptForText from '@inquirer/input';
import promptForPassword from '@inquirer/password';
import { newPasswordField } from '@frontbench/rules/accounts';
import { emailField, nameField } from '@frontbench/rules/fields';
import dotenv from 'dotenv';
import { connectDatabase } from '../db/connection.js';
import { migrateDatabase } from '../db/migrate.js';
import { StartupError } from '../errors.js';
import { systemClock } from '../gateways/clock.js';
import { runMain } from '../lifecycle.js';
import { createLogger } from '../logger.js';
import { createAdmin } from '../services/accounts/firstAdmin.js';
import { parseDatabaseSettings } from '../settings.js';

/** Reads the environment variable `variableName`, or prompts for it on a terminal. */
async function readValue(variableName, field, message, prompt = promptForText) {
  const findProblem = (text) => field.safeParse(text).error?.issues[0].message;
  let value = process.env[variableName];
  if (value === undefined) {
    if (!process.stdin.isTTY) {
      throw new StartupError(
        'Set ADMIN_NAME, ADMIN_EMAIL and ADMIN_PASSWORD, or run this in a terminal.',
      );
    }
    value = await prompt({ message, validate: (text) => findProblem(text) ?? true });
  }
  const problem = findProblem(value);
  if (problem) throw new StartupError(`${variableName}: ${problem}`);
  return field.parse(value);
}

await runMain(async () => {
  dotenv.config({ quiet: true });
  const settings = parseDatabaseSettings(process.env);
  const admin = {
    name: await readValue('ADMIN_NAME', nameField, 'Name:'),
    email: await readValue('ADMIN_EMAIL', emailField, 'E-mail address:'),
    password: await readValue('ADMIN_PASSWORD', newPasswordField, 'Password:', promptForPassword),
  };

  const db = await connectDatabase(settings, createLogger(settings));
  await migrateDatabase(settings, db);
  const adminId = await createAdmin({ db, clock: systemClock }, admin);
  await db.close();
  if (!adminId) throw new StartupError('An account already has this e-mail address: use another.');
  console.log('Admin created. Start the server and sign in at /admin/.');
});
