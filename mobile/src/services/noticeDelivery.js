import { getNoticeLink, groupNotices, stageOf, todayInAlmaty } from '@botam/domain';
import { fetchUndeliveredNotices, postDeliveries } from '../api/notices.js';
import { getTranslator } from '../i18n/getTranslator.js';
import { filterVisibleNotices } from './noticeVisibility.js';

/** The text depends on the kind alone, because it can appear on a lock screen. */
const buildNotification = (notice, t) => ({
  id: `notice:${notice.kind}:${notice.targetId}`,
  title: t('appName'),
  body: t(`notices.push.${notice.kind}`),
  link: getNoticeLink(notice),
});

/**
 * Shows the notices that this install has not received, then acknowledges them. If the acknowledgement is lost, the
 * next run replaces each notification by id instead of duplicating it.
 *
 * `getRecords` is called after the fetch. It returns null if the account has signed out in the meantime.
 */
export async function deliverNotices({ http, services: { push, clock }, installId, getRecords }) {
  const notices = await fetchUndeliveredNotices(http, installId);
  if (notices.length === 0) return;
  const permission = await push.permission();
  const records = await getRecords();
  if (!records) return;

  const { profile } = records;
  const visibleNotices = filterVisibleNotices(notices, stageOf(records, todayInAlmaty(clock.now())).kind);
  if (profile.notifyClub && permission === 'granted') {
    const t = getTranslator(profile.language);
    for (const group of groupNotices(visibleNotices).reverse()) await push.scheduleLocal(buildNotification(group, t));
  }
  const ids = notices.map(({ id }) => id);
  await postDeliveries(http, installId, ids);
}
