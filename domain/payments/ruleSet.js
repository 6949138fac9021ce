import * as z from 'zod';

export const ruleSetSchema = z.looseObject({ year: z.int(), version: z.string() });
