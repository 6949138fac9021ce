import { useLargeText } from '../hooks/useLargeText.js';
import IconBadge from './IconBadge.js';

/** A decorative IconBadge before a row's text. It is omitted when the text is large. */
export default function RowIcon(props) {
  return useLargeText() ? null : <IconBadge {...props} />;
}
