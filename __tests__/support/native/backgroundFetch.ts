export const system = {
  schedule: undefined as any,
  finished: [] as string[],
  /** Wakes an app whose screens are still mounted. */
  wake: async (_taskId: string) => {},
  /** Wakes an app that was closed, as only Android does. */
  wakeClosed: async (_event: {taskId: string; timeout?: boolean}) => {},
};

export default {
  NETWORK_TYPE_ANY: 1,
  configure: async (schedule, wake) => Object.assign(system, {schedule, wake}),
  registerHeadlessTask: task => (system.wakeClosed = task),
  finish: taskId => system.finished.push(taskId),
  stop: async () => (system.schedule = undefined),
};
