import { fieldErrors, Refusal, uuid } from '@botam/domain';
import * as z from 'zod';

export const idParams = z.object({ id: uuid });

export function validate(schema, input) {
  const { data, error } = schema.safeParse(input ?? {});
  if (error) throw new Refusal('invalid', { fields: fieldErrors(error) });
  return data;
}

export function orNotFound(row) {
  if (!row) throw new Refusal('not_found');
  return row;
}
