import { Refusal } from '@botam/domain';
import { parseImportFile } from './parseImportFile.js';

/** A thrown Refusal would lose its class and fields between threads, so it is returned as data. */
export default function runParseTask(bytes) {
  try {
    return { file: parseImportFile(bytes) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, details: error.details } };
  }
}
