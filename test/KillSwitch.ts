import type { TestPhone } from './TestPhone';

/**
 * Simulates the system killing the app. From that moment every storage operation and request of the
 * phone fails, so no error handler can clean up, until `relaunch` starts it on what was committed.
 */
export class KillSwitch {
  isKilled = false;
  /** Storage operations and requests so far. */
  operationCount = 0;
  /** The phone is killed before the operation that would exceed this count. */
  maxOperationCount = Infinity;

  private reportedErrorCount = 0;

  /** Takes effect on the database at the phone's next launch. */
  constructor(private readonly phone: TestPhone) {
    const { dependencies } = phone;
    const { databases, fileStore } = dependencies;
    const { openDatabase } = databases;
    dependencies.fetch = this.guardOperation(dependencies.fetch);
    fileStore.readFile = this.guardOperation(fileStore.readFile);
    fileStore.writeFile = this.guardOperation(fileStore.writeFile);
    fileStore.deleteFile = this.guardOperation(fileStore.deleteFile);
    databases.openDatabase = async (name) => {
      const { runQuery, runScript, close } = await openDatabase(name);
      return {
        runQuery: this.guardOperation(runQuery),
        runScript: this.guardOperation(runScript),
        close,
      };
    };
  }

  kill() {
    if (this.isKilled) return;
    this.isKilled = true;
    this.reportedErrorCount = this.phone.dependencies.crashReporter.reportedErrors.length;
  }

  async relaunch() {
    this.kill();
    await this.phone.close();
    // A killed process reports nothing.
    this.phone.dependencies.crashReporter.reportedErrors.splice(this.reportedErrorCount);
    this.isKilled = false;
    this.maxOperationCount = Infinity;
    await this.phone.restart();
  }

  private guardOperation<Values extends unknown[], Result>(
    operation: (...values: Values) => Promise<Result>,
  ) {
    return async (...values: Values): Promise<Result> => {
      this.operationCount += 1;
      if (this.operationCount > this.maxOperationCount) this.kill();
      if (this.isKilled) throw new Error('The app was killed');
      return operation(...values);
    };
  }
}
