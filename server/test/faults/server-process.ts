import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export type Environment = Record<string, string | undefined>;

/** A process of the production build. It is killed when the test ends. */
export class ServerProcess {
  /** The lines of standard output and standard error. */
  readonly lines: string[] = [];
  /** Null if a signal ended the process. */
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;

  constructor([entryName, ...args]: string[], environment: Environment, directory = SERVER_DIRECTORY) {
    this.child = spawn(process.execPath, [path.join(directory, 'dist', `${entryName}.js`), ...args], {
      env: environment,
    });
    for (const input of [this.child.stdout!, this.child.stderr!]) {
      createInterface({ input }).on('line', (line) => this.lines.push(line));
    }
    this.exitCode = once(this.child, 'close').then(([code]) => code);
    onTestFinished(async ({ task }) => {
      await this.stop('SIGKILL');
      if (task.result?.state === 'fail') console.error(`${entryName}:\n${this.lines.slice(-15).join('\n')}`);
    });
  }

  get isRunning() {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  waitForLine(text: string) {
    const findLine = () => {
      const line = this.lines.find((candidate) => candidate.includes(text));
      if (!line && !this.isRunning) throw new Error(`The process ended before it logged "${text}".`);
      return line;
    };
    return vi.waitUntil(findLine, { timeout: 120_000 });
  }

  /** Resolves with the exit code. */
  stop(signal: NodeJS.Signals) {
    this.child.kill(signal);
    return this.exitCode;
  }
}
