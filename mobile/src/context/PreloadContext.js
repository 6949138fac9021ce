import { createContext, use } from 'react';

export const PreloadContext = createContext(false);

/**
 * Whether the caller is in a tab that is mounted ahead of its first visit. Such a tab renders what is cached, and must
 * not fetch, join a channel or ask for a permission.
 */
export const useIsPreloaded = () => use(PreloadContext);
