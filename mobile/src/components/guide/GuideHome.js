import { memo } from 'react';
import { useCore } from '../../context/CoreContext.js';
import { useGuideGroups } from '../../hooks/useGuide.js';
import ScrollPane from '../ScrollPane.js';
import Suggestions from './Suggestions.js';
import TileGroup from './TileGroup.js';

/** The Guide's content while there is no search query. */
function GuideHome() {
  const { sync } = useCore();
  const groups = useGuideGroups();

  return (
    <ScrollPane onRefresh={sync}>
      <Suggestions />
      {groups.map((group) => (
        <TileGroup key={group.id} group={group} />
      ))}
    </ScrollPane>
  );
}

export default memo(GuideHome);
