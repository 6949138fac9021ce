import * as z from 'zod';
import { optionalText, requiredText, uuid } from '../input/fields.js';
import { districtId } from '../places/districts.js';
import { hoursEditorField } from './hoursEditor.js';

export const PLACE_TYPES = ['mall', 'clinic', 'station', 'airport', 'cafe', 'other'];
export const AMENITIES = ['changing_table', 'feeding_chair', 'sink', 'microwave', 'stroller_access'];
export const ROOM_ACCESS_TYPES = ['free', 'ask_for_key', 'customers_only'];
export const ROOM_STATUSES = ['pending', 'approved', 'rejected', 'closed'];

export const ROOM_NAME_MAX = 100;
export const ROOM_ADDRESS_MAX = 200;
export const ROOM_DIRECTIONS_MAX = 300;
export const REVIEW_TEXT_MAX = 1000;
const REJECTION_REASON_MAX = 500;

/** A new room at most this far from an approved room needs the author's confirmation. */
export const DUPLICATE_RADIUS_METRES = 25;

/** Per user and room. */
export const MAX_ROOM_PHOTOS = 5;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONG_EDGE_PX = 1600;

// The bounding box of Kazakhstan, rounded outwards to whole degrees.
const coordinateFields = {
  lat: z.number().min(40, 'outside_kazakhstan').max(56, 'outside_kazakhstan'),
  lng: z.number().min(46, 'outside_kazakhstan').max(88, 'outside_kazakhstan'),
};

/** `directions` is "how to find it". `hours` is OpenStreetMap `opening_hours` syntax, free text, or empty. */
export const roomFields = z.object({
  name: requiredText(ROOM_NAME_MAX),
  ...coordinateFields,
  districtId,
  placeType: z.enum(PLACE_TYPES),
  access: z.enum(ROOM_ACCESS_TYPES).default('free'),
  amenities: z
    .array(z.enum(AMENITIES))
    .overwrite((selected) => AMENITIES.filter((amenity) => selected.includes(amenity)))
    .default([]),
  hours: optionalText(1000).default(''),
  address: optionalText(ROOM_ADDRESS_MAX).default(''),
  directions: optionalText(ROOM_DIRECTIONS_MAX).default(''),
});

export const newRoomSchema = roomFields.extend({ id: uuid, confirmedNotDuplicate: z.boolean().default(false) });

/** The Add room form. Its output is `{ room, photoKeys }`, where `room` matches `roomFields`. */
export const roomFormSchema = roomFields
  .omit({ lat: true, lng: true })
  .extend({
    pin: z.object(coordinateFields, 'pin_required'),
    hours: hoursEditorField,
    photoKeys: z.array(z.string()).max(MAX_ROOM_PHOTOS),
  })
  .transform(({ pin, photoKeys, ...fields }) => ({ room: { ...fields, ...pin }, photoKeys }));

export const reviewFields = z.object({
  stars: z.int('stars_required').min(1).max(5),
  text: optionalText(REVIEW_TEXT_MAX).default(''),
});

/** `ageMs` is the time that the report spent in the outbox. */
export const statusReportSchema = z.object({
  value: z.enum(['free', 'occupied']),
  ageMs: z.int().min(0).default(0),
});

export const roomRejectionSchema = z.object({ reason: requiredText(REJECTION_REASON_MAX) });
