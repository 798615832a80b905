import type { BoatType } from '@keelway/domain/boat';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { type Palette, useTheme } from '../../theme';

/** Every drawing spans x = 0 to `BOAT_DRAWING_LENGTH` with its waterline at y = 0; these are its other extents. */
export const BOAT_DRAWING_LENGTH = 200;
export const BOAT_DRAWING_EXTENTS: Record<BoatType, { height: number; depth: number; topX: number }> = {
  motor: { height: 78, depth: 22, topX: 80 },
  sail: { height: 150, depth: 34, topX: 108 },
  row: { height: 52, depth: 10, topX: 96 },
};

interface DrawingProps {
  colors: Palette;
}

function Motorboat({ colors }: DrawingProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M6 0H182Q172 14 150 16H34V22H22L18 12H8Z" fill={colors.primary} />
      <Path d="M84 -60L80 -78M74 -70H90" fill="none" stroke={colors.text} strokeWidth={2.4} />
      <Path d="M46 -22L50 -56H114L140 -27Z" fill={colors.surface} stroke={colors.text} strokeWidth={2.2} />
      <Path d="M30 -58H118" stroke={colors.text} strokeWidth={4.5} />
      <Path
        d="M34 -57L31 -22M146 -29L150 -41L198 -45L194 -33M174 -43L171 -31"
        fill="none"
        stroke={colors.text}
        strokeWidth={1.6}
      />
      <Path d="M57 -49H79V-34H55ZM84 -49H104V-34H84ZM109 -49H111L124 -34H109Z" fill={colors.map.water} />
      <Path d="M0 -21Q110 -21 200 -34Q194 -14 182 0H6Z" fill={colors.text} />
      {[122, 140, 158].map((x, index) => (
        <Circle key={x} cx={x} cy={-15 - index * 1.5} r={2.8} fill={colors.surface} />
      ))}
    </G>
  );
}

function Sailboat({ colors }: DrawingProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M14 0H178Q160 11 122 12L112 34H88L86 12Q56 11 38 7L34 24H25L24 4Z" fill={colors.primary} />
      <Path d="M103 -142Q62 -96 36 -40H103Z" fill={colors.surface} stroke={colors.text} strokeWidth={2.2} />
      <Path
        d="M114 -134Q164 -84 190 -30L116 -36Q124 -84 114 -134Z"
        fill={colors.map.water}
        stroke={colors.text}
        strokeWidth={2.2}
      />
      <Path d="M108 -150V-22M32 -36H108" fill="none" stroke={colors.text} strokeWidth={3.6} />
      <Path d="M62 -18L67 -29H126L142 -20Z" fill={colors.surface} stroke={colors.text} strokeWidth={2.2} />
      <Path d="M0 -17Q110 -16 200 -24Q192 -10 178 0H14Z" fill={colors.text} />
    </G>
  );
}

function RowingBoat({ colors }: DrawingProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M10 0H184Q168 10 140 10H36Q18 8 10 0Z" fill={colors.primary} />
      <Circle cx={96} cy={-45} r={7} fill={colors.text} />
      <Path d="M97 -32L104 -14" stroke={colors.primary} strokeWidth={11} />
      <Path d="M96 -31L76 -25" stroke={colors.primary} strokeWidth={5} />
      <Path d="M0 -17Q100 -10 200 -21Q195 -8 184 0H10Z" fill={colors.text} />
      <Path d="M72 -27L138 3" stroke={colors.borderStrong} strokeWidth={3} />
      <Path d="M134 1L152 9" stroke={colors.borderStrong} strokeWidth={7} />
    </G>
  );
}

const DRAWINGS = { motor: Motorboat, sail: Sailboat, row: RowingBoat };

/** A boat's side view, for use inside an `Svg`. */
export function BoatDrawing({ type }: { type: BoatType }): ReactElement {
  const Drawing = DRAWINGS[type];
  return <Drawing colors={useTheme().colors} />;
}

const THUMBNAIL_SCALES: Record<BoatType, number> = { motor: 0.32, sail: 0.21, row: 0.32 };

/** A boat afloat on a small tile, for list rows. */
export function BoatThumbnail({ type }: { type: BoatType }): ReactElement {
  const { colors, radii } = useTheme();
  const scale = THUMBNAIL_SCALES[type];
  return (
    <Svg width={76} height={46} viewBox="0 0 76 46" aria-hidden>
      <Rect width={76} height={46} rx={radii.control} fill={colors.primarySubtle} />
      <Path d="M0 35H76Q75 46 64 46H12Q1 46 0 35Z" fill={colors.map.waterCoastal} />
      <G transform={`translate(${38 - (BOAT_DRAWING_LENGTH * scale) / 2} 35) scale(${scale})`}>
        <BoatDrawing type={type} />
      </G>
    </Svg>
  );
}
