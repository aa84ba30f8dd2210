/** Reduces an Expo permission response to one word. 'blocked' can be changed only in the phone's settings. */
export function toPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
