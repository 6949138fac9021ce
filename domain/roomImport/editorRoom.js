import * as z from 'zod';
import { typed } from '../input/fields.js';
import { roomFields } from '../rooms/schemas.js';
import { findFormulaPromotion } from '../text/formulaPromotion.js';
import { parseTypedPosition, positionSchema } from './coordinates.js';
import { normalizeTypedHours } from './typedHours.js';

// A pipe, so that text over the length limit is not searched.
const addContentCheck = (field) =>
  field.pipe(z.string().refine((text) => findFormulaPromotion(text).length === 0, 'has_promotion'));

const { name, address, directions, hours } = roomFields.shape;

/** A room that an editor imports or corrects. Unlike a mother's, its text goes through the content check. */
export const editorRoomSchema = roomFields.omit({ lat: true, lng: true }).extend({
  position: positionSchema,
  name: addContentCheck(name),
  address: addContentCheck(address),
  directions: addContentCheck(directions),
  hours: addContentCheck(hours),
});

/** `version` is the room's version that the editor saw. */
export const roomCorrectionSchema = editorRoomSchema.extend({ version: z.int32() });

/** The correction form, where `position` and `hours` are typed text. Its output matches `roomCorrectionSchema`. */
export const roomCorrectionFormSchema = roomCorrectionSchema.extend({
  position: typed(parseTypedPosition, 'position_unreadable').pipe(positionSchema),
  hours: editorRoomSchema.shape.hours.transform(normalizeTypedHours),
});
