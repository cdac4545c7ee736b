import { defineConfig } from 'rolldown';
import product from '../package.json' with { type: 'json' };

/** Nest and ws look for these and carry on without them. */
const OPTIONAL = [
  '@nestjs/microservices',
  '@fastify',
  'class-validator',
  'class-transformer',
  'pg-native',
  'bufferutil',
  'utf-8-validate',
];
// Packages with native code or WebAssembly are installed beside the bundle; all others are inside it.
const OUTSIDE = [...Object.keys(product.dependencies), ...OPTIONAL];

export default defineConfig({
  input: { cli: 'src/cli/main.ts' },
  platform: 'node',
  tsconfig: './tsconfig.json',
  external: (id) => OUTSIDE.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: '../dist', chunkFileNames: 'backend/[name].js', keepNames: true },
});
