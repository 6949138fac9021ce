import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { CONTENT_KINDS, fieldErrors } from '@botam/domain';
import { parseDocument } from 'yaml';

const STARTER_FOLDER = fileURLToPath(new URL('../../../content', import.meta.url));

export class ContentFileError extends Error {}

/** A file holds one item or a list of them, in YAML, of which JSON is a part. */
async function readItems(folder, file) {
  const { dir: kind, name } = path.parse(file);
  const { schema, keyOf = () => name } = CONTENT_KINDS[kind];
  const document = parseDocument(await readFile(path.join(folder, file), 'utf8'));
  if (document.errors.length > 0) throw new ContentFileError(`${file}: ${document.errors[0].message}`);

  return [document.toJS()].flat().map((written, position) => {
    const { data, error } = schema.safeParse(written);
    if (error) throw new ContentFileError(`${file}, item ${position + 1}: ${JSON.stringify(fieldErrors(error))}`);
    return { kind, key: keyOf(data), data, file };
  });
}

/** Every item in `folder`, as `{ kind, key, data, file }`. Throws a ContentFileError that names a faulty file. */
export async function readStarterContent(folder = STARTER_FOLDER) {
  const files = (await readdir(folder, { recursive: true }))
    .filter((file) => Object.hasOwn(CONTENT_KINDS, path.dirname(file)) && /\.(?:ya?ml|json)$/i.test(file))
    .sort();
  const items = (await Promise.all(files.map((file) => readItems(folder, file)))).flat();

  const fileByKey = new Map();
  for (const { kind, key, file } of items) {
    const first = fileByKey.get(`${kind}/${key}`);
    if (first) throw new ContentFileError(`${file}: "${key}" is already in ${first}`);
    fileByKey.set(`${kind}/${key}`, file);
  }
  return items;
}
