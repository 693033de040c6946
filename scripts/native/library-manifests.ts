import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../paths';
import { runAutolinking } from './expo-cli';

interface AndroidProject {
  sourceDir: string;
}

function queryAutolinking<Result>(command: string): Result {
  return JSON.parse(runAutolinking([command, '--platform', 'android', '--json'], PROJECT_ROOT));
}

function listLinkedProjects(): AndroidProject[] {
  const { modules } = queryAutolinking<{ modules: { projects?: AndroidProject[] }[] }>('resolve');
  const { dependencies } = queryAutolinking<{
    dependencies: Record<string, { platforms: { android?: AndroidProject } }>;
  }>('react-native-config');
  return [
    ...modules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).flatMap((dependency) => dependency.platforms.android ?? []),
  ];
}

/** Reads the manifests of the linked npm packages, which Gradle merges into the app's manifest. */
export function readLibraryManifests(): Promise<AndroidConfig.Manifest.AndroidManifest[]> {
  const manifestPaths = listLinkedProjects()
    .map((project) => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(
    manifestPaths.map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
}
