// Fails when `npm run generate` changes a generated file.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function readGeneratedFiles() {
  const filePaths = execSync('git ls-files -co --exclude-standard "*.gen.*" "*/generated/*"')
    .toString()
    .split('\n')
    .filter(existsSync);
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
const currentFiles = readGeneratedFiles();

const stalePaths = [...new Set([...previousFiles.keys(), ...currentFiles.keys()])].filter(
  (filePath) => previousFiles.get(filePath) !== currentFiles.get(filePath),
);
if (stalePaths.length > 0) {
  console.error(`Generated code was stale and is now updated. Commit:\n${stalePaths.join('\n')}`);
  process.exit(1);
}
console.log(`${currentFiles.size} generated files match the OpenAPI file.`);
