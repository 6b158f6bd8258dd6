import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Extracts ZIP files, given as bytes, with the system's unzip. Returns Buffers by entry name. */
export const openZipFiles = (...zipFiles) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'nearkeep-export-'));
  const zipPath = path.join(directory, 'export.zip');
  const outputDirectory = path.join(directory, 'output');
  try {
    for (const bytes of zipFiles) {
      writeFileSync(zipPath, bytes);
      execFileSync('unzip', ['-q', zipPath, '-d', outputDirectory]);
    }
    return Object.fromEntries(
      readdirSync(outputDirectory, {recursive: true, withFileTypes: true})
        .filter(entry => entry.isFile())
        .map(entry => path.join(entry.parentPath, entry.name))
        .map(filePath => [path.relative(outputDirectory, filePath), readFileSync(filePath)]),
    );
  } finally {
    rmSync(directory, {recursive: true});
  }
};
