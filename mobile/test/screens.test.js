import { readdirSync } from 'node:fs';
import path from 'node:path';
// Imported here so that their hooks apply to every suite, not only to the first that uses them.
import './support/idleCallbacks.js';
import './support/renderSetup.js';
import './support/testDevice.js';

// Jest loads all modules again for each test file, which takes seconds for the whole app. So the suites that render
// it share this file. Run one with `npx jest screens -t '^nearby '`.
for (const fileName of readdirSync(path.join(__dirname, 'screens'))) {
  describe(path.basename(fileName, '.js'), () => {
    require(`./screens/${fileName}`);
  });
}
