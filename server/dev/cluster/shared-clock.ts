import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { AdjustableClock } from '../adjustable-clock.js';

/** Keeps its offset in a file, so that every process of the cluster tells the same time. */
export class SharedClock extends AdjustableClock {
  constructor(private readonly offsetPath: string) {
    super();
  }

  override getNow(): Date {
    this.offsetMs = Number(readFileSync(this.offsetPath, 'utf8'));
    return super.getNow();
  }

  override setNow(instant: Date): void {
    super.setNow(instant);
    writeFileSync(`${this.offsetPath}.next`, String(this.offsetMs));
    renameSync(`${this.offsetPath}.next`, this.offsetPath);
  }
}
