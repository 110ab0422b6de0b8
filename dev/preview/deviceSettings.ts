/** Conditions of the simulated phone. They are in localStorage, which the panel and the app's iframe share. */
export type DeviceSetting = 'isOffline' | 'isMediaDenied' | 'isMapUnavailable';

export function getDeviceSettingKey(setting: DeviceSetting): string {
  return `device:${setting}`;
}

export function getDeviceSetting(setting: DeviceSetting): boolean {
  return localStorage.getItem(getDeviceSettingKey(setting)) === 'true';
}

export function setDeviceSetting(setting: DeviceSetting, value: boolean): void {
  localStorage.setItem(getDeviceSettingKey(setting), String(value));
}
