export const useUnreadNotices = () => 0;
