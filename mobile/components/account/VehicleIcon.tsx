import type { VehicleType } from '@partner/domain/rules/partners';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

/** Drawn here because Ionicons has no scooter or motorbike. Each faces right, in a box of 48 by 32. */
const DRAWINGS: Record<VehicleType, { wheel: number; lines: string; body?: string }> = {
  bicycle: { wheel: 8, lines: 'M10 23 18 11H34L23 23H10M23 23 17 7M14 7H20M38 23 32 4H36' },
  scooter: {
    wheel: 4.5,
    lines: 'M7 11H20M21 25H29L35 17M38 26 33 4H29',
    body: 'M3 22Q4 14 12 14H20L22 25H17Q15 20 10 20 6 20 3 22Z',
  },
  motorbike: {
    wheel: 7,
    lines: 'M38 24 31 4H27M10 24H19M36 9H38',
    body: 'M5 11H19Q24 6 31 9L33 14 28 17 27 24H20L16 15Z',
  },
};

export function VehicleIcon({ type, color }: { type: VehicleType; color: string }) {
  const { wheel, lines, body } = DRAWINGS[type];
  return (
    <View aria-hidden>
      <Svg
        width={48}
        height={33}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={10} cy={31 - wheel} r={wheel} />
        <Circle cx={38} cy={31 - wheel} r={wheel} />
        <Path d={lines} />
        {body && <Path d={body} fill={color} />}
      </Svg>
    </View>
  );
}
