export const tray = {
  shown: [] as any[],
  scheduled: [] as any[],
  channel: undefined as any,
  /** Android names it each time it is asked. */
  launchedBy: undefined as any,
  press: (_notification: object) => {},
};

export const AlarmType = {SET_AND_ALLOW_WHILE_IDLE: 1};
export const EventType = {PRESS: 1};
export const TriggerType = {TIMESTAMP: 0};

const nothing = async () => {};

export default {
  createChannel: async channel => (tray.channel = channel),
  requestPermission: nothing,
  getInitialNotification: async () => tray.launchedBy && {notification: tray.launchedBy},
  onBackgroundEvent: nothing,
  onForegroundEvent: observer =>
    (tray.press = notification => observer({type: EventType.PRESS, detail: {notification}})),
  displayNotification: async notification => tray.shown.push(notification),
  createTriggerNotification: async notification => tray.scheduled.push(notification),
  cancelTriggerNotifications: async () => (tray.scheduled = []),
  cancelAllNotifications: async () => Object.assign(tray, {shown: [], scheduled: []}),
};
