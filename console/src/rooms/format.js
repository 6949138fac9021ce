import { todayInAlmaty, toTypedDate } from '@botam/domain';

export const formatDate = (timestamp) => toTypedDate(todayInAlmaty(new Date(timestamp)));

export const formatPosition = ({ lat, lng }) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

export const formatMetres = (metres) => `${Math.round(metres)}\u00a0м`;

export const formatRating = (rating) => rating.toFixed(1).replace('.', ',');

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
