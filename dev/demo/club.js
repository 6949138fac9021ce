import { MINUTE_MS } from '@botam/domain';
import sql from 'sql-template-tag';
import { createMember, postAnswer, postQuestion, setMembership, setThanks } from '../club.js';
import { DEMO_THREADS } from './threads.js';

const DISTRICT_ID = 'almaty-almaly';
const ANSWER_INTERVAL_MINUTES = 7;
const EXTRA_MEMBERS = { zhanar: 'Жанар', olga: 'Ольга', aruzhan: 'Аружан' };

/** `logins` holds the API clients `aigerim`, `dana` and `madina`. The first two share a month club. */
export async function addDemoThreads(system, logins) {
  const { db, clock } = system;
  const members = { ...logins };
  for (const [key, displayName] of Object.entries(EXTRA_MEMBERS)) {
    members[key] = await createMember(system, { displayName });
  }

  const [monthClub] = (await logins.aigerim.must.get('/me/clubs')).items;
  const clubIds = { month: monthClub.id, district: DISTRICT_ID };
  for (const member of [logins.dana, logins.madina]) await setMembership(member, DISTRICT_ID);

  const backdatePost = (table, id, ageMinutes) =>
    db.run(sql`update ${table} set created_at = ${new Date(clock.now() - ageMinutes * MINUTE_MS)} where id = ${id}`);

  for (const { author, club, ageMinutes, answers, ...question } of DEMO_THREADS) {
    const questionId = await postQuestion(members[author], { ...question, clubId: clubIds[club] });
    await backdatePost(sql`questions`, questionId, ageMinutes);

    let previousId = null;
    for (const [index, answer] of answers.entries()) {
      const replyToId = answer.isReply ? previousId : null;
      previousId = await postAnswer(members[answer.author], questionId, { body: answer.body, replyToId });
      await backdatePost(sql`answers`, previousId, ageMinutes - (index + 1) * ANSWER_INTERVAL_MINUTES);
      for (const key of answer.thankedBy ?? []) await setThanks(members[key], previousId);
    }
  }
}
