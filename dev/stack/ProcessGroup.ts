import {spawn, type ChildProcess, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {repositoryRoot} from './settings';

/** Child processes that end together: on a signal, on an error, or when a service exits. */
export class ProcessGroup {
  /** Runs after the last child exits. */
  cleanUp?: () => Promise<void>;
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  constructor() {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => void this.stop());
    }
  }

  /** Runs a command to completion. */
  async runTask(command: string, args: string[], options?: SpawnOptions) {
    const [exitCode] = await once(this.spawn(command, args, options), 'exit');
    if (exitCode !== 0) {
      throw new Error(
        `"${command} ${args.join(' ')}" exited with ${exitCode}.`,
      );
    }
  }

  startService(
    name: string,
    command: string,
    args: string[],
    options?: SpawnOptions,
  ) {
    this.spawn(command, args, options)
      .on('error', error => void this.stop(error))
      .on('exit', exitCode => {
        void this.stop(new Error(`${name} exited with ${exitCode}.`));
      });
  }

  /** Stops the children, then this process. Only the first call has an effect. */
  stop = async (error?: Error): Promise<void> => {
    if (this.isStopping) {
      return;
    }
    this.isStopping = true;
    if (error) {
      console.error(error.message);
    }
    await Promise.all(
      [...this.children].map(child => child.kill() && once(child, 'exit')),
    );
    await this.cleanUp?.();
    process.exit(error ? 1 : 0);
  };

  private spawn(command: string, args: string[], options?: SpawnOptions) {
    if (this.isStopping) {
      throw new Error(`Not starting ${command}: the group is stopping.`);
    }
    const child = spawn(command, args, {
      cwd: repositoryRoot,
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
    });
    this.children.add(child);
    child.on('exit', () => this.children.delete(child));
    return child;
  }
}
