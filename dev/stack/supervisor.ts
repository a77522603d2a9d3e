// Runs the stack's child processes, and stops all of them when one fails or a signal arrives.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { createInterface } from 'node:readline';

const SHUTDOWN_TIMEOUT_MS = 8000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface Command extends Pick<SpawnOptions, 'cwd' | 'env'> {
  program: string;
  args: string[];
}

export class Supervisor {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  constructor() {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => void this.stop(128 + constants.signals[signal]));
    }
  }

  /** Starts a process that must keep running. Its output is prefixed with `name`. */
  startService(name: string, command: Command): void {
    const child = this.spawnChild(command, ['ignore', 'pipe', 'pipe']);

    for (const stream of [child.stdout, child.stderr]) {
      createInterface({ input: stream! }).on('line', (line) => {
        if (line.trim() !== '' && !this.isStopping) {
          console.error(`[${name}] ${line}`);
        }
      });
    }
    child.on('close', (exitCode, signal) => {
      this.fail(`The ${name} process exited (${signal ?? `exit code ${exitCode}`}).`);
    });
  }

  /** Runs a process to its end, and returns its exit code. */
  async runCommand(command: Command): Promise<number> {
    const [exitCode] = await once(this.spawnChild(command, 'inherit'), 'exit');
    return exitCode ?? 1;
  }

  fail(message: string): void {
    if (!this.isStopping) {
      console.error(message);
      void this.stop(1);
    }
  }

  async stop(exitCode: number): Promise<void> {
    if (this.isStopping) {
      return;
    }
    this.isStopping = true;

    const exits = [...this.children].map((child) => once(child, 'exit'));
    this.children.forEach((child) => child.kill('SIGTERM'));
    setTimeout(() => this.children.forEach((child) => child.kill('SIGKILL')), SHUTDOWN_TIMEOUT_MS);

    await Promise.all(exits);
    process.exit(exitCode);
  }

  private spawnChild(command: Command, stdio: SpawnOptions['stdio']): ChildProcess {
    if (this.isStopping) {
      throw new Error(`Not starting ${command.program}: the stack is stopping.`);
    }

    const child = spawn(command.program, command.args, {
      cwd: command.cwd,
      env: command.env,
      stdio,
    });
    this.children.add(child);
    child.on('exit', () => this.children.delete(child));
    child.on('error', (error) => {
      this.children.delete(child);
      this.fail(`Cannot start ${command.program}: ${error.message}`);
    });
    return child;
  }
}
