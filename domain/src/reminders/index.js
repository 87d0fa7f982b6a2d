export { listNotifications } from './notifications.js';
export { getReminderErrors, getReminders } from './reminders.js';
