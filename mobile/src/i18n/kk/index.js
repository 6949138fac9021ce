import club from './club.js';
import common from './common.js';
import guide from './guide.js';
import legal from './legal.js';
import moderation from './moderation.js';
import nearby from './nearby.js';
import notices from './notices.js';
import onboarding from './onboarding.js';
import payments from './payments.js';
import profile from './profile.js';
import today from './today.js';
import vaccines from './vaccines.js';

export default [
  common,
  onboarding,
  today,
  profile,
  guide,
  payments,
  vaccines,
  nearby,
  club,
  notices,
  moderation,
  { legal },
];
