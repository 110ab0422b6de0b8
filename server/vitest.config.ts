import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Test files in one process share loaded modules and worker threads; each file still has its own database.
    isolate: false,
    // Worker threads load TypeScript source outside Vitest's transform pipeline.
    execArgv: ['--import', './register-tsx.js'],
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
