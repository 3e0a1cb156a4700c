import { exportPhoneBundles, findUnshippedSources } from './phoneBundles';

for (const { platform, bytecodeByteCount, sourcePaths } of exportPhoneBundles()) {
  const megabytes = (bytecodeByteCount / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode from ${sourcePaths.length} source files`);
  for (const sourcePath of findUnshippedSources(sourcePaths)) {
    console.error(`${platform}: the bundle contains the development file ${sourcePath}`);
    process.exitCode = 1;
  }
}
