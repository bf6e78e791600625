import assert from 'node:assert/strict';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {codegenConfig, dependencies, version} from '../../package.json';
import {runCommand, runReactNativeCli} from './runCommand';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

async function findNativeDependencies(): Promise<string[]> {
  const names: string[] = [];
  for (const name of Object.keys(dependencies)) {
    const fileNames = await readdir(path.join('node_modules', name));
    const hasNativeCode = fileNames.some(fileName =>
      /^android$|\.podspec$/.test(fileName),
    );
    if (hasNativeCode && name !== 'react-native') {
      names.push(name);
    }
  }
  return names;
}

/** Autolinking silently skips a library whose configuration is invalid. */
async function checkAutolinking(libraryNames: string[]): Promise<void> {
  const config: AutolinkingConfig = JSON.parse(
    await runReactNativeCli(['config']),
  );
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `No ${platform} project was found`);
    for (const name of libraryNames) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(
    `Autolinking: ${libraryNames.length} libraries on both platforms`,
  );
}

async function checkCodegen(outputDirectory: string): Promise<void> {
  const appSpecFileNames = {
    android: 'NativeBuildSettingsSpec.java',
    ios: 'CartpennySpecs.h',
  };
  for (const platform of PLATFORMS) {
    const directory = path.join(outputDirectory, platform, 'codegen');
    await runCommand(process.execPath, [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${directory}`,
    ]);
    const filePaths = await readdir(directory, {recursive: true});
    assert(
      filePaths.some(
        filePath => path.basename(filePath) === appSpecFileNames[platform],
      ),
      `Codegen wrote no ${appSpecFileNames[platform]}; check codegenConfig in package.json`,
    );
  }
  console.log('Codegen: generated for both platforms');
}

/** An unregistered module of the app compiles, and then crashes the app at launch. */
async function checkAppModules(): Promise<void> {
  const iosClassNames: Record<string, string> =
    codegenConfig.ios.modulesProvider;
  const [xcodeProject, androidPackage] = await Promise.all([
    readFile('ios/Cartpenny.xcodeproj/project.pbxproj', 'utf8'),
    readFile(
      'android/app/src/main/java/com/cartpenny/app/AppModulesPackage.kt',
      'utf8',
    ),
  ]);
  for (const fileName of await readdir(codegenConfig.jsSrcsDir)) {
    const {name} = path.parse(fileName);
    assert(
      xcodeProject.includes(`${iosClassNames[name]}.mm in Sources`),
      `${name} needs a class in codegenConfig.ios.modulesProvider and its source in the Xcode project`,
    );
    assert(
      androidPackage.includes(`${name}Spec.NAME`),
      `${name} is missing from AppModulesPackage.kt`,
    );
  }
}

/** Gradle reads the version from package.json; Xcode cannot. */
async function checkIosVersion(): Promise<void> {
  const settings = await readFile('ios/Cartpenny.xcconfig', 'utf8');
  assert(
    settings.split(/\r?\n/).includes(`MARKETING_VERSION = ${version}`),
    `MARKETING_VERSION in ios/Cartpenny.xcconfig must be ${version}, as in package.json`,
  );
}

export async function checkNativeProjects(
  outputDirectory: string,
): Promise<void> {
  await checkIosVersion();
  await checkAppModules();
  await checkAutolinking(await findNativeDependencies());
  await checkCodegen(outputDirectory);
}
