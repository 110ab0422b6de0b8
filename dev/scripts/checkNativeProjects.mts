// Runs the steps of a native build that need no SDK: autolinking and codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'] as const;
const APPLICATION_ID = 'kr.jangbiro.app';
const CODEGEN_DIRECTORY = 'build/codegen';

interface AutolinkingConfig {
  project: { android: { packageName: string } };
  dependencies: Record<string, { platforms: Record<(typeof PLATFORMS)[number], object | null> }>;
}

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8' });
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some((fileName) => fileName.endsWith('.podspec'));
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runCommand('npx', ['react-native', 'config']));
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const nativePackages = Object.keys(dependencies).filter((name) => name !== 'react-native' && hasNativeCode(name));

  assert.equal(config.project.android.packageName, APPLICATION_ID);
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter((name) => !config.dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinkedPackages, [], `Not linked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`Autolinking: ${nativePackages.length} packages on both platforms`);
}

function checkCodegen(): void {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  for (const platform of PLATFORMS) {
    const outputDirectory = `${CODEGEN_DIRECTORY}/${platform}`;
    const scriptPath = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    runCommand('node', [scriptPath, '--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory]);
    const fileCount = readdirSync(outputDirectory, { recursive: true }).length;
    assert(fileCount > 0, `Codegen wrote nothing to ${outputDirectory}`);
    console.log(`Codegen for ${platform}: ${fileCount} files and directories`);
  }
}

checkAutolinking();
checkCodegen();
