export const paymentReminders = () => [];
