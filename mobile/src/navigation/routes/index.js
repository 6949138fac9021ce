import club from './club.js';
import guide from './guide.js';
import moderation from './moderation.js';
import nearby from './nearby.js';
import notices from './notices.js';
import payments from './payments.js';
import profile from './profile.js';
import today from './today.js';
import vaccines from './vaccines.js';

/**
 * Every screen after onboarding. `navigate(name)` reaches any of them from anywhere. A route has:
 *
 * - `screen`: returns the component. It uses `require`, because an imported screen's code would run before Today;
 * - `path`, if a link may open it;
 * - `tab`, if it shows inside the tabs: the tab that a link opens it in. Without one it covers the tab bar.
 */
export const ROUTES = [today, guide, payments, vaccines, nearby, club, notices, moderation, profile].flat();
