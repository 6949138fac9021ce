import { Title, useResourceContext } from 'react-admin';
import QueryFallback from '../../components/QueryFallback.jsx';

export default function EditorFallback({ query }) {
  const kind = useResourceContext();

  return (
    <>
      <Title title={`resources.${kind}.name`} />
      <QueryFallback query={query} />
    </>
  );
}
