import { buildSync } from 'esbuild';

/** Bundles server code as it is deployed. The Firebase packages stay external, because the runtime loads them too. */
export function bundleServerCode(entryPath: string, outputPath: string, otherExternals: string[] = []): void {
  buildSync({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions', ...otherExternals],
  });
}
