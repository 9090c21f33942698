const fs = require('node:fs');
const path = require('node:path');
const { PROJECT_DIRECTORY, SERVER_DIRECTORY } = require('./stack/paths');
const { runCommand } = require('./stack/processes');

const SCHEMA_FILE = 'src/services/api/schema.d.ts';
const GENERATED_FILES = ['server/api/api.gen.go', SCHEMA_FILE];

const readFile = file => fs.readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');

async function generateApi() {
  await runCommand('go', ['generate', './api'], { cwd: SERVER_DIRECTORY });
  await runCommand('npx', [
    'openapi-typescript',
    'server/api/openapi.yaml',
    `--output=${SCHEMA_FILE}`,
    '--root-types',
    '--root-types-no-schema-prefix',
  ]);
}

/** Regenerates the files and fails if that changed any of them. */
async function checkGeneratedFiles() {
  const previousContents = GENERATED_FILES.map(readFile);
  await generateApi();
  const staleFiles = GENERATED_FILES.filter(
    (file, index) => readFile(file) !== previousContents[index],
  );
  if (staleFiles.length > 0) {
    throw new Error(`Stale generated code, now regenerated: ${staleFiles.join(', ')}`);
  }
}

(process.argv.includes('--check') ? checkGeneratedFiles() : generateApi()).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
