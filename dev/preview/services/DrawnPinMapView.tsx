import {useId, useState} from 'react';
import type {CSSProperties, PointerEvent, ReactElement} from 'react';

import type {PinMapViewProps} from '@/services/PinMapView';

const PIXELS_PER_DEGREE = 100_000;
const TILE_WIDTH = 390;
const TILE_HEIGHT = 260;

const MAP_COLORS = {
  light: {
    ground: '#F3F4F7',
    street: '#DFE2E9',
    block: '#EAECF1',
    park: '#DDF3E6',
  },
  dark: {
    ground: '#1C2028',
    street: '#2E3440',
    block: '#222731',
    park: '#12321F',
  },
};

const MAP_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'pointer',
  touchAction: 'none',
};

interface Offset {
  x: number;
  y: number;
}

const NO_OFFSET: Offset = {x: 0, y: 0};

function getOffsetFromCenter(event: PointerEvent): Offset {
  const {left, top, width, height} =
    event.currentTarget.getBoundingClientRect();
  return {
    x: event.clientX - left - width / 2,
    y: event.clientY - top - height / 2,
  };
}

/** Stands in for Mapbox: a repeating street grid that scrolls with the position. */
export function DrawnPinMapView({
  position,
  colorScheme,
  pinColor,
  onPositionChange,
}: PinMapViewProps): ReactElement {
  const patternId = useId();
  const [dragOffset, setDragOffset] = useState<Offset | null>(null);
  const colors = MAP_COLORS[colorScheme];
  const pinOffset = dragOffset ?? NO_OFFSET;

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDragOffset(getOffsetFromCenter(event));
  }

  function endDrag(event: PointerEvent): void {
    const {x, y} = getOffsetFromCenter(event);
    setDragOffset(null);
    onPositionChange({
      lat: position.lat - y / PIXELS_PER_DEGREE,
      lng: position.lng + x / PIXELS_PER_DEGREE,
    });
  }

  return (
    <svg
      data-testid="pin-map"
      style={MAP_STYLE}
      onPointerDown={startDrag}
      onPointerMove={event =>
        dragOffset && setDragOffset(getOffsetFromCenter(event))
      }
      onPointerUp={event => dragOffset && endDrag(event)}
      onPointerCancel={() => setDragOffset(null)}>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        x={(-position.lng * PIXELS_PER_DEGREE) % TILE_WIDTH}
        y={(position.lat * PIXELS_PER_DEGREE) % TILE_HEIGHT}
        width={TILE_WIDTH}
        height={TILE_HEIGHT}>
        <rect width={TILE_WIDTH} height={TILE_HEIGHT} fill={colors.ground} />
        <path
          d="M0 30H200M0 95H390M0 170H390M200 235H390M70 0V260M200 0V260M310 0V260"
          stroke={colors.street}
          strokeWidth={10}
        />
        <path
          d="M86 46h42v33H86zM140 46h44v33h-44zM86 111h98v43H86zM216 111h34v43h-34zM260 111h34v43h-34zM326 111h50v43h-50zM326 10h50v69h-50zM10 186h44v60H10zM216 186h78v33h-78z"
          fill={colors.block}
        />
        <rect x={216} y={10} width={78} height={69} rx={8} fill={colors.park} />
        <rect x={86} y={186} width={98} height={62} rx={8} fill={colors.park} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <svg x="50%" y="50%" overflow="visible">
        <g transform={`translate(${pinOffset.x} ${pinOffset.y})`}>
          <path
            d="M0 0C-6-8-17-19-17-29a17 17 0 0 1 34 0C17-19 6-8 0 0z"
            fill={pinColor}
          />
          <circle cy={-29} r={6.5} fill={colors.ground} />
        </g>
      </svg>
    </svg>
  );
}
