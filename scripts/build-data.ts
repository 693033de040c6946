import { buildContentDatabase } from './data/content-database';
import { runScript } from './run-script';

runScript(async () => {
  const wasRebuilt = await buildContentDatabase();
  console.log(wasRebuilt ? 'Built the content database.' : 'The content database is up to date.');
});
