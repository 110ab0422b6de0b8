import { runAdminCommand } from './admin/commands.js';
import { closeContext } from './context.js';
import { initializeProcess } from './process.js';

const context = await initializeProcess();
try {
  process.stdout.write(`${await runAdminCommand(context, process.argv.slice(2))}\n`);
} catch (error) {
  process.stderr.write(`${String(error)}\n`);
  process.exitCode = 1;
} finally {
  await closeContext(context);
}
