/** The localStorage keys of the browser preview. End-to-end tests write them to configure a device. */
export const STORAGE_KEYS = {
  apiUrl: 'wellies.apiUrl',
  clockOffsetMilliseconds: 'wellies.clockOffsetMilliseconds',
  isPhotoAccessDenied: 'wellies.isPhotoAccessDenied',
  notificationPermission: 'wellies.notificationPermission',
  session: 'wellies.session',
};
