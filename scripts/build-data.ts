import { buildContentDatabase } from './data/content-database';
import { runScript } from './run-script';
import { buildSounds } from './sounds/build-sounds';
import { SOUNDS_DIRECTORY } from './sounds/sound-files';

runScript(async () => {
  const { hasAdhan } = buildSounds(SOUNDS_DIRECTORY);
  console.log(hasAdhan ? 'Sounds: beep and adhan.' : 'Sounds: beep only. `npm run adhan` adds the adhan.');

  const wasRebuilt = await buildContentDatabase();
  console.log(wasRebuilt ? 'Built the content database.' : 'The content database is up to date.');
});
