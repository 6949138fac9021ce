import { useGuideLink } from '../../hooks/useGuideLink.js';
import Row from '../Row.js';

export default function SearchResultRow({ result }) {
  return <Row {...useGuideLink(result)} />;
}
