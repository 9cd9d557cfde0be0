// Asserts the size and contents of the phone bundles. Run `npm run build:bundles` first.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const EXPORT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 4_200_000;
const PLATFORMS = ['ios', 'android'] as const;

// The source map lists each module by its path from the project root, with a leading slash.
const ENTRY_MODULE = '/index.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|__tests__|e2e)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson<ExportMetadata>(join(EXPORT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);

  test(`the ${platform} bundle holds no module from dev/, __tests__/ or e2e/`, () => {
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    // With another path format, the pattern would match nothing and pass.
    assert.ok(sources.includes(ENTRY_MODULE), `${bundlePath}.map does not list ${ENTRY_MODULE}`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle is at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
    const byteCount = statSync(bundlePath).size;
    context.diagnostic(`${platform}: ${byteCount} bytes`);
    assert.ok(
      byteCount <= MAX_BUNDLE_BYTES,
      `${bundlePath} exceeds MAX_BUNDLE_BYTES by ${byteCount - MAX_BUNDLE_BYTES} bytes`,
    );
  });
}
