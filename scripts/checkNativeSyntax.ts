import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY } from './expoCli';
import { findSyntaxErrorLines } from './nativeSyntax';

const modulesDirectory = path.join(APP_DIRECTORY, 'modules');
const sourcePaths = readdirSync(modulesDirectory, { recursive: true, encoding: 'utf8' })
  .filter((relativePath) => /\.(swift|kt)$/.test(relativePath))
  .map((relativePath) => path.join(modulesDirectory, relativePath));

for (const sourcePath of sourcePaths) {
  const language = sourcePath.endsWith('.kt') ? 'kotlin' : 'swift';
  for (const lineNumber of findSyntaxErrorLines(language, readFileSync(sourcePath, 'utf8'))) {
    console.error(`${sourcePath}:${lineNumber}: syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Parsed ${sourcePaths.length} Swift and Kotlin files.`);
