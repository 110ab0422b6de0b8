import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Test files in one process share loaded modules and worker threads; each file still has its own database.
    isolate: false,
    // Worker threads load TypeScript source outside Vitest's transform pipeline.
    execArgv: ['--import', './register-tsx.js'],
    // Each worker opens up to ten connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
