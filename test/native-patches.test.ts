import { readdirSync, readFileSync } from 'node:fs';
import packageJson from '../package.json';

// The stand-ins behave as the patched libraries do, which holds only while each patch reaches the native build.
const PATCH_FILES = readdirSync('patches');

it.each(PATCH_FILES)('applies %s to the installed sources', (patchFile) => {
  const fileDiffs = readFileSync(`patches/${patchFile}`, 'utf8').split('\n+++ b/').slice(1);
  for (const [sourcePath, ...lines] of fileDiffs.map((diff) => diff.split('\n'))) {
    const addedLines = lines.filter((line) => line.startsWith('+')).map((line) => line.slice(1));
    expect(readFileSync(sourcePath, 'utf8').split('\n')).toEqual(expect.arrayContaining(addedLines));
  }
});

it('builds each patched Expo module from source instead of linking its binary', () => {
  const moduleNames = PATCH_FILES.filter((name) => name.startsWith('expo-')).map((name) => name.split('+')[0]);
  expect(packageJson.expo.autolinking.buildFromSource).toEqual(expect.arrayContaining(moduleNames));
});
