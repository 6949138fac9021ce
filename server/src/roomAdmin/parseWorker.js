import { defineWorkerTask } from '../workers/task.js';
import { parseImportFile } from './parseImportFile.js';

export default defineWorkerTask(parseImportFile);
