import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCli } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const ENTRY_SOURCE_PATH = '/apps/mobile/index.ts';
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|\.test\.tsx?$/;

export interface PhoneBundle {
  platform: (typeof PLATFORMS)[number];
  bytecodeByteCount: number;
  /** From the source map. The leading slash stands for the repository root. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<PhoneBundle['platform'], { bundle: string }>;
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Exports the production entry as Hermes bytecode for both platforms. Takes about a minute. */
export function exportPhoneBundles(): PhoneBundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'preread-bundles-'));
  try {
    const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpoCli(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
    const metadata = readJsonFile<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    return PLATFORMS.map((platform) => {
      const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
      const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
      return { platform, bytecodeByteCount: statSync(bundlePath).size, sourcePaths: sources };
    });
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

export function findUnshippedSources(sourcePaths: readonly string[]): string[] {
  // A change in the source map's path format must fail the check, not disable it.
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    throw new Error(`Expected sourcePaths to include "${ENTRY_SOURCE_PATH}".`);
  }
  return sourcePaths.filter((sourcePath) => UNSHIPPED_SOURCE_PATTERN.test(sourcePath));
}
