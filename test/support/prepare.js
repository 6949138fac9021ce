import { buildConsole } from '../../dev/console.js';
import { signDemoRecipes } from '../../dev/demo/recipes.js';
import { publishStarterContent } from '../../dev/system.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { buildWebApp } from './webBuild.js';

/** Builds the app and the console, and makes the database with the library in it that each test gets a copy of. */
export default async function prepare() {
  if (!process.env.REUSE_BUILD) await Promise.all([buildWebApp({ minify: false }), buildConsole()]);

  const template = await startTestSystem();
  await publishStarterContent(template);
  await signDemoRecipes(template);
  await template.freeze();

  process.env.TEMPLATE_DATABASE = template.database;
  return template.discard;
}
