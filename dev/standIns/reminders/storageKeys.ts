export const PENDING_NOTIFICATIONS_KEY = 'notifications/pending';
/** Any value under this localStorage key denies the notification permission. */
export const NOTIFICATIONS_DENIED_KEY = 'notifications/denied';
