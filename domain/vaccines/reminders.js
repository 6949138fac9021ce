export const vaccineReminders = () => [];
