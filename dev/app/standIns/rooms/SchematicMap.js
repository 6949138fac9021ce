import IconButton from '@botam/mobile/src/components/IconButton.js';
import { useLocale } from '@botam/mobile/src/hooks/useLocale.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapBackdrop from './MapBackdrop.js';
import MapPin from './MapPin.js';
import { createProjection } from './projection.js';

const MIN_SPAN_DEGREES = 0.004;
const MAX_SPAN_DEGREES = 60;
const TAP_TOLERANCE_PX = 4;
const IDLE_DELAY_MS = 200;
const ZOOM_LABELS = { ru: { in: 'Приблизить', out: 'Отдалить' }, kk: { in: 'Жақындату', out: 'Алыстату' } };
const SURFACE_STYLE = { position: 'absolute', inset: 0, cursor: 'grab', touchAction: 'none', userSelect: 'none' };

/** The browser's `RoomMap`: true relative positions on a drawn backdrop, without tiles. */
export function SchematicMap({ camera, pins, userPosition, onPinPress, onPress, onCentreChange, onLoad }) {
  const zoomLabels = ZOOM_LABELS[useLocale().language];
  const [size, setSize] = useState(null);
  const [viewport, setViewport] = useState(camera);
  const dragRef = useRef(null);
  const projection = size && createProjection(viewport, size);

  useEffect(() => setViewport(camera), [camera]);

  const reportCentre = useEffectEvent((centre) => onCentreChange?.(centre));
  useEffect(() => {
    const timer = setTimeout(() => reportCentre(viewport.centre), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [viewport.centre]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers is laid out at zero size.
    if (layout.width === 0) return;
    setSize({ width: layout.width, height: layout.height });
    onLoad?.();
  }

  function scaleSpan(factor) {
    const spanDegrees = Math.min(MAX_SPAN_DEGREES, Math.max(MIN_SPAN_DEGREES, viewport.spanDegrees * factor));
    setViewport({ ...viewport, spanDegrees });
  }

  function handlePointerDown({ currentTarget, pointerId, clientX, clientY }) {
    currentTarget.setPointerCapture(pointerId);
    dragRef.current = { clientX, clientY, projection, hasMoved: false };
  }

  function handlePointerMove({ clientX, clientY }) {
    const drag = dragRef.current;
    if (!drag) return;
    const deltaX = clientX - drag.clientX;
    const deltaY = clientY - drag.clientY;
    if (!drag.hasMoved && Math.hypot(deltaX, deltaY) <= TAP_TOLERANCE_PX) return;

    drag.hasMoved = true;
    const centre = drag.projection.toPosition({ x: size.width / 2 - deltaX, y: size.height / 2 - deltaY });
    setViewport({ ...viewport, centre });
  }

  function handlePointerUp({ currentTarget, clientX, clientY }) {
    const isTap = dragRef.current?.hasMoved === false;
    dragRef.current = null;
    const { left, top } = currentTarget.getBoundingClientRect();
    if (isTap) onPress?.(projection.toPosition({ x: clientX - left, y: clientY - top }));
  }

  function renderPin(pin) {
    const point = projection.toPoint(pin);
    if (point.x < 0 || point.x > size.width || point.y < 0 || point.y > size.height) return null;
    return <MapPin key={pin.id} pin={pin} point={point} onPress={onPinPress && (() => onPinPress(pin.id))} />;
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {projection && (
        <>
          <div
            data-testid="map"
            style={SURFACE_STYLE}
            onPointerDown={handlePointerDown}
            onPointerMove={handlePointerMove}
            onPointerUp={handlePointerUp}
            onWheel={({ deltaY }) => scaleSpan(2 ** (deltaY / 400))}
          >
            <MapBackdrop projection={projection} size={size} gridOrigin={camera.centre} userPosition={userPosition} />
          </div>
          {pins.map(renderPin)}
        </>
      )}
      {(onPress || onPinPress) && (
        <View style={styles.zoom}>
          <IconButton icon="plus" fill="card" label={zoomLabels.in} onPress={() => scaleSpan(0.5)} />
          <IconButton icon="minus" fill="card" label={zoomLabels.out} onPress={() => scaleSpan(2)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', left: 16, bottom: 40, gap: 8 },
});
