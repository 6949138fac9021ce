import common from './common.js';
import rooms from './rooms.js';

export default [common, rooms];
