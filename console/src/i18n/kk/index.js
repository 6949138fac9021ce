import common from './common.js';
import content from './content.js';
import home from './home.js';
import kinds from './kinds.js';
import rooms from './rooms.js';
import ruleSets from './ruleSets.js';

export default [common, home, content, kinds, ruleSets, rooms];
