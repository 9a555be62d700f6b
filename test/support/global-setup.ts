import { exitUnlessDatabaseAvailable } from '../../dev/database.ts';

export default async function prepareEnvironment() {
  await exitUnlessDatabaseAvailable();
}
