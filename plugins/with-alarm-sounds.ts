import { AndroidConfig, IOSConfig, withDangerousMod, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOUNDS_DIRECTORY = 'assets/generated/sounds';

/** Copies the sounds of `platform` and returns their file names. */
function copySounds(projectRoot: string, platform: 'android' | 'ios', outputDirectory: string): string[] {
  const manifestPath = path.join(projectRoot, SOUNDS_DIRECTORY, 'manifest.json');
  if (!existsSync(manifestPath)) throw new Error(`${manifestPath} does not exist. Run \`npm run build:data\` first.`);

  const fileNames = Object.values<string>(JSON.parse(readFileSync(manifestPath, 'utf8'))[platform]);
  for (const fileName of fileNames) {
    cpSync(path.join(projectRoot, SOUNDS_DIRECTORY, fileName), path.join(outputDirectory, fileName));
  }
  return fileNames;
}

const withAndroidSounds: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      copySounds(projectRoot, 'android', path.join(resourceDirectory, 'raw'));
      return modConfig;
    },
  ]);

const withIosSounds: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot } = modConfig.modRequest;
    const project = modConfig.modResults;
    const sourceRoot = IOSConfig.Paths.getSourceRoot(projectRoot);
    const groupName = path.basename(sourceRoot);
    for (const fileName of copySounds(projectRoot, 'ios', sourceRoot)) {
      const filepath = `${groupName}/${fileName}`;
      if (project.hasFile(filepath)) continue;
      IOSConfig.XcodeUtils.addResourceFileToGroup({ filepath, groupName, project, isBuildFile: true });
    }
    return modConfig;
  });

/** Gives each platform its own sounds. The `sounds` option of expo-notifications copies every file to both. */
export const withAlarmSounds: ConfigPlugin = (config) => withIosSounds(withAndroidSounds(config));
