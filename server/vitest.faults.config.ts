import { defineConfig } from 'vitest/config';
import { z } from 'zod';

// There are no defaults, because the tests restart this server.
const settings = z
  .object({
    FAULT_DATABASE_URL: z.url('Set it to the address of a disposable PostgreSQL server.'),
    FAULT_RESTART_COMMAND: z.string('Set it to a shell command that restarts that server.'),
  })
  .parse(process.env);

export default defineConfig({
  test: {
    include: ['test/faults/*.fault.ts'],
    env: { DATABASE_URL: settings.FAULT_DATABASE_URL },
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 420_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 120_000, interval: 200 } },
  },
});
