import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

const MAX_BYTECODE_SIZE_BYTES = 4_800_000;

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

/** Compiles with the Gradle plugin's release flags, and returns the bytecode's size in bytes. */
export function compileBytecode(bundlePath: string): number {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

export function checkBytecodeSize(sizeBytes: number): string[] {
  return sizeBytes > MAX_BYTECODE_SIZE_BYTES
    ? [`${sizeBytes} bytes exceed the limit of ${formatMegabytes(MAX_BYTECODE_SIZE_BYTES)}`]
    : [];
}
