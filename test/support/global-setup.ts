import { existsSync } from 'node:fs';
import { exitUnlessDatabaseAvailable } from '../../dev/database.ts';

export default async function prepareEnvironment() {
  if (existsSync('.env')) process.loadEnvFile('.env');
  await exitUnlessDatabaseAvailable();
}
