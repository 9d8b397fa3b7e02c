import fs from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return fs.readFileSync(resolveProjectPath(relativePath), 'utf8');
}
