import * as z from 'zod';
import { findDistrict } from '../places/districts.js';

const MONTH_PATTERN = /^20\d\d-(?:0[1-9]|1[0-2])$/;

export const isMonthClub = (clubId) => MONTH_PATTERN.test(clubId);

/** A club is identified by its birth month ('2027-02') or by its district id ('almaty-almaly'). */
export const clubIdField = z.string().refine((clubId) => isMonthClub(clubId) || Boolean(findDistrict(clubId)));

const getMonth = (date) => date?.slice(0, 7) ?? null;

/**
 * Returns the month clubs of `stage`, each an id or null. The user is always a member of `automatic`. `optional` is
 * the due month's club after a birth in another month, which the user may keep, leave or join.
 */
export function getMonthClubs({ dueDate, birthDate }) {
  const dueMonth = getMonth(dueDate);
  const automatic = getMonth(birthDate) ?? dueMonth;
  return { automatic, optional: dueMonth === automatic ? null : dueMonth };
}

/** Returns the clubs of a user in `stage` who has joined `joinedClubIds`, month clubs first. */
export function resolveMemberships(stage, joinedClubIds) {
  const { automatic, optional } = getMonthClubs(stage);
  return [
    ...(automatic ? [automatic] : []),
    ...joinedClubIds.filter((clubId) => clubId === optional),
    ...joinedClubIds.filter((clubId) => !isMonthClub(clubId)).sort(),
  ];
}
