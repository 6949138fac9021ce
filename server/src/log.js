import pino from 'pino';

// The messages of database, mail and SMS errors can quote a contact or a text, so only their shape is logged.
const withoutMessage = (error) => ({
  type: error.name,
  code: error.code,
  constraint: error.constraint,
  at: error.stack?.match(/(?<=^ {4}at ).*/gm),
});

export const createLog = (level, destination) => pino({ level, serializers: { error: withoutMessage } }, destination);
