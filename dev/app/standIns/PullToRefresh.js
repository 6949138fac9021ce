import Spinner from '@botam/mobile/src/components/Spinner.js';
import { useRef } from 'react';
import { View } from 'react-native';

const PULL_DISTANCE = 80;

/** React Native's RefreshControl does nothing in a browser. This one follows a drag down, by finger or by mouse. */
export default function PullToRefresh({ refreshing, onRefresh, style, children }) {
  const startY = useRef(null);
  const heightOf = (event) => (event.changedTouches?.[0] ?? event).clientY;

  function start(event) {
    startY.current = event.currentTarget.lastChild.scrollTop === 0 ? heightOf(event) : null;
  }

  function end(event) {
    if (startY.current !== null && heightOf(event) - startY.current > PULL_DISTANCE && !refreshing) onRefresh();
    startY.current = null;
  }

  return (
    <View style={style} onMouseDown={start} onMouseUp={end} onTouchStart={start} onTouchEnd={end}>
      {refreshing && <Spinner />}
      {children}
    </View>
  );
}
