// Writes the files that the app and the relay derive from each other: the relay's session catalog,
// its OpenAPI document and the app's API types.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const CATALOG_FIELDS = ['id', 'kind', 'title', 'description', 'focus', 'durationSec', 'level'];

function resolvePath(relativePath) {
  return path.join(ROOT_DIRECTORY, relativePath);
}

function writeOutput(relativePath, content) {
  writeFileSync(resolvePath(relativePath), content);
  console.log(`Wrote ${relativePath}`);
}

// The relay loads the catalog on import, so it is written before the relay runs.
const sessions = JSON.parse(readFileSync(resolvePath('frontend/content/sessions.json'), 'utf8'));
writeOutput(
  'backend/app/content/sessions.json',
  `${JSON.stringify(sessions, CATALOG_FIELDS, 2)}\n`,
);

const openapiJson = execFileSync(
  resolvePath('backend/.venv/bin/python'),
  ['-m', 'dev.print_openapi'],
  { cwd: resolvePath('backend'), encoding: 'utf8' },
);
writeOutput('backend/openapi.json', openapiJson);

const typeDeclarations = astToString(await openapiTypescript(JSON.parse(openapiJson)));
writeOutput('frontend/api/schema.d.ts', COMMENT_HEADER + typeDeclarations);
