import { addDays, todayInAlmaty } from '@botam/domain';
import sql from 'sql-template-tag';
import { createPerson } from '../people.js';
import { addDemoThreads } from './club.js';
import { addDemoReports } from './moderation.js';
import { signDemoRecipes } from './recipes.js';
import { addDemoRooms } from './rooms.js';

export const LOGINS = [
  { key: 'aigerim', email: 'aigerim@botam.test', about: 'a mother in week 33', displayName: 'Айгерим', dueIn: 50 },
  { key: 'dana', email: 'dana@botam.test', about: 'a mother in the same club', displayName: 'Дана', dueIn: 50 },
  {
    key: 'madina',
    email: 'madina@botam.test',
    about: 'a mother of a 3-month-old',
    displayName: 'Мадина',
    bornAgo: 103,
  },
  {
    key: 'moderator',
    email: 'moderator@botam.test',
    about: 'a moderator',
    displayName: 'Сәуле',
    role: 'moderator',
    bornAgo: 220,
  },
  {
    key: 'editor',
    email: 'editor@botam.test',
    about: 'an editor, for the console',
    displayName: 'Әсел',
    role: 'editor',
  },
];

/** Fills a database that has no test logins yet. It goes through the API, so the data obeys every rule. */
export async function addDemoData(system) {
  if (await system.db.one(sql`select id from users where email = ${LOGINS[0].email}`)) return;

  const today = todayInAlmaty(system.clock.now());
  const people = {};
  for (const { key, email, role, displayName, dueIn, bornAgo } of LOGINS) {
    people[key] = await createPerson(system, {
      email,
      role,
      displayName,
      districtId: 'almaty-almaly',
      clubRulesAccepted: true,
      dueDate: dueIn && addDays(today, dueIn),
      birthDate: bornAgo && addDays(today, -bornAgo),
      babies: ['Айлин'],
    });
  }
  await signDemoRecipes(system, people.editor.id);
  for (const add of [addDemoRooms, addDemoThreads, addDemoReports]) await add(system, people);
}
