import { Refusal } from '@botam/domain';
import {
  deletePhoto,
  deleteReview,
  deleteRoom,
  postPhoto,
  postReview,
  postRoom,
  postRoomStatus,
} from '../../api/rooms.js';
import { ROOM_DETAILS_KEY, ROOMS_KEY } from '../../store/roomCache.js';
import { PROFILE_SUBJECT } from './recordWrites.js';

const refreshRooms = (payload, { cache }) => cache.refresh(ROOMS_KEY);
const refreshRoomDetail = (payload, { cache }) => cache.refresh(ROOM_DETAILS_KEY);

const getRoomSubjects = ({ roomId }) => [`room:${roomId}`];
const getReviewSubjects = ({ roomId }) => [`review:${roomId}`];
const getPhotoSubjects = ({ roomId }) => [`photos:${roomId}`];

/** Every payload has a `roomId`. */
export const ROOM_WRITES = {
  room: {
    subjects: getRoomSubjects,
    send: (http, { roomId, ...fields }) => postRoom(http, { id: roomId, ...fields }),
    settle: refreshRooms,
    preview: ({ name }) => name,
    remedies: { room_duplicate: { confirmedNotDuplicate: true } },
  },
  roomDeletion: {
    subjects: getRoomSubjects,
    send: (http, { roomId }) => deleteRoom(http, roomId),
    settle: refreshRooms,
    preview: ({ roomName }) => roomName,
  },
  roomStatus: {
    neverWaits: true,
    subjects: ({ roomId }) => [`status:${roomId}`],
    send: (http, { roomId, value }, { ageMs }) => postRoomStatus(http, roomId, { value, ageMs }),
    settle: refreshRooms,
    preview: ({ roomName }) => roomName,
  },
  review: {
    subjects: getReviewSubjects,
    follows: [PROFILE_SUBJECT],
    send: (http, { roomId, stars, text }) => postReview(http, roomId, { stars, text }),
    settle: refreshRooms,
    preview: ({ roomName, text }) => text || roomName,
  },
  reviewDeletion: {
    subjects: getReviewSubjects,
    send: (http, { roomId }) => deleteReview(http, roomId),
    settle: refreshRooms,
    preview: ({ roomName }) => roomName,
  },
  photo: {
    subjects: getPhotoSubjects,
    async send(http, { roomId, photoKey }, { services }) {
      const part = await services.photoStore.getUploadPart(photoKey);
      if (!part) throw new Refusal('photo_missing', { status: 400 });
      return postPhoto(http, roomId, part);
    },
    settle: refreshRoomDetail,
    release: ({ photoKey }, { photoStore }) => photoStore.removePhoto(photoKey),
    preview: ({ roomName }) => roomName,
  },
  photoDeletion: {
    subjects: getPhotoSubjects,
    send: (http, { photoId }) => deletePhoto(http, photoId),
    settle: refreshRoomDetail,
    preview: ({ roomName }) => roomName,
  },
};
