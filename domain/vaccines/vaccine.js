import * as z from 'zod';

export const vaccineSchema = z.looseObject({ code: z.string() });
