/** Nothing wakes a closed page. */
export const wakeUps = {
  async start(): Promise<void> {},
  async stop(): Promise<void> {},
};
