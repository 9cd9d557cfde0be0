import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

interface AndroidProject {
  sourceDir: string;
}

interface ExpoModuleList {
  modules: { projects: AndroidProject[] }[];
}

interface ReactNativeModuleList {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: AndroidProject } }>;
}

const RELEASE_MANIFEST_PATHS = ['src/main/AndroidManifest.xml', 'src/release/AndroidManifest.xml'];

function runAutolinking<Output>(command: string): Output {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' }));
}

/** Returns the path of every manifest in node_modules that Gradle merges into a release build. */
export function findLibraryManifests(): string[] {
  const { modules } = runAutolinking<ExpoModuleList>('resolve');
  const { dependencies, reactNativePath } =
    runAutolinking<ReactNativeModuleList>('react-native-config');
  const projects: AndroidProject[] = [
    { sourceDir: join(reactNativePath, 'ReactAndroid') },
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .flatMap(({ sourceDir }) => RELEASE_MANIFEST_PATHS.map((path) => join(sourceDir, path)))
    .filter((path) => existsSync(path));
}
