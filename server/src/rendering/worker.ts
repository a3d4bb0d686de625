import { renderPdfPages } from '../pdf/renderPdfPages.js';
import { tabletTasks } from '../tablets/workerTasks.js';

const tasks = { renderPdfPages, ...tabletTasks };

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

type TaskTable = { [Name in TaskName]: (input: TaskInput<Name>) => Promise<TaskOutput<Name>> };

/**
 * The entry point of a worker thread. An error loses its class on the way to the main thread, so a
 * task returns its expected failures as values.
 */
export default function runTask<Name extends TaskName>(request: {
  name: Name;
  input: TaskInput<Name>;
}): Promise<TaskOutput<Name>> {
  const taskTable: TaskTable = tasks;
  return taskTable[request.name](request.input);
}
