import { i18n } from '@dangbeon/locales';
import { getLocales } from 'expo-localization';
import { fetchDuty } from '../api/checks';
import { configureHttp, http } from '../api/http';
import { loadStoredChecks } from './checkQueue';
import { loadCredentials } from './credentials';
import { loadLanguageSetting, resolveLanguage } from './languageSetting';
import { createPushFeed } from './pushFeed';
import { scheduleShiftReminders } from './shiftReminders';

async function refreshReminders({ push, storage }, userId, requestConfig) {
  const { role } = await http.get('/me', requestConfig);
  if (role !== 'worker') return;
  const [duty, settings, { pending }] = await Promise.all([
    fetchDuty(requestConfig),
    http.get('/notifications/settings', requestConfig),
    loadStoredChecks(storage, userId),
  ]);
  await scheduleShiftReminders(push, { duty, unsentChecks: pending, settings, t: i18n.t });
}

/**
 * The background task's work: presents missed pushes and reschedules the shift reminders. No provider
 * is mounted, so it loads the token and the language itself.
 */
export async function syncNotifications(services) {
  const credentials = await loadCredentials(services.tokenStorage);
  if (!credentials || credentials.displayStore) return;
  const languageSetting = await loadLanguageSetting(services.storage);
  await i18n.changeLanguage(resolveLanguage(languageSetting, getLocales()));
  configureHttp(services);

  const feed = createPushFeed(services);
  const requestConfig = { headers: { Authorization: `Bearer ${credentials.token}` } };
  try {
    await feed.fetchMissedMessages(requestConfig);
    await refreshReminders(services, credentials.userId, requestConfig);
  } catch (error) {
    if (error.status !== 401) throw error;
    // The session was revoked while the app was closed.
    await feed.close();
  }
}
