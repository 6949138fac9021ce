import { createContext, use } from 'react';

export const FeedbackContext = createContext(null);

/**
 * - `toast(text, { onUndo })` shows and speaks a short message.
 * - `setToastOffset(points)` sets the toast's distance from the bottom of the window. Screen calls it.
 * - `confirm({ title, text, yes, no, destructive })` asks, and gives true, false, or null if she just closed it.
 *   Close any sheet first: a phone shows one such layer at a time.
 */
export const useFeedback = () => use(FeedbackContext);
