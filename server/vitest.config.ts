import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Worker threads load TypeScript source outside Vitest's transform pipeline.
    execArgv: ['--import', './register-tsx.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
