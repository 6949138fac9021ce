import { stageOf } from '../journey/stage.js';
import { daysBetween } from '../time/calendar.js';

// A birth at week 20 is 140 days before the due date. Dates further apart belong to different pregnancies.
const SAME_PREGNANCY_DAYS = 140;

/**
 * Returns the stage of the pregnancy that a calculation is about: the newest one that has `pregnancyId`, or whose due
 * or birth date is near `date`. Its `kind` is 'none' when no pregnancy matches.
 */
export function findRelatedStage({ pregnancies, babies }, { pregnancyId, date }, today) {
  const listBabies = ({ id }) => Object.values(babies).filter((baby) => baby.pregnancyId === id);
  const isNear = (otherDate) => otherDate !== null && Math.abs(daysBetween(date, otherDate)) <= SAME_PREGNANCY_DAYS;
  const isRelated = (pregnancy) =>
    pregnancy.id === pregnancyId ||
    isNear(pregnancy.dueDate) ||
    listBabies(pregnancy).some(({ birthDate }) => isNear(birthDate));

  const related = Object.values(pregnancies).filter(isRelated);
  return stageOf({ pregnancies: related, babies: related.flatMap(listBabies) }, today);
}
