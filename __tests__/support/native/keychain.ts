export const entries = new Map<string, {username: string; password: string}>();

export const ACCESSIBLE = {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'};
export const getGenericPassword = async ({service}) => entries.get(service) ?? false;
export const setGenericPassword = async (username, password, {service}) =>
  entries.set(service, {username, password});
export const resetGenericPassword = async ({service}) => entries.delete(service);
