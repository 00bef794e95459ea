import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Cloud, Sparkle, Tree } from './shapes';

const PALETTES = {
  morning: {
    sky: ['#BFE3FF', '#FFF1DC'],
    light: '#FFD166',
    hills: ['#A9D9C0', '#74C39B', '#4FAE82'],
    tree: '#2F8566',
  },
  noon: {
    sky: ['#A5BFFA', '#E6F3FF'],
    light: '#FFE5A0',
    hills: ['#C4E3A6', '#9BD07F', '#76BA63'],
    tree: '#3F8F5A',
  },
  sunset: {
    sky: ['#FFB5C5', '#FFE9C7'],
    light: '#FFF6DC',
    hills: ['#F2B9A6', '#9CCBA4', '#67B48F'],
    tree: '#37806C',
  },
  night: {
    sky: ['#2B2D6B', '#8A6BB8'],
    light: '#FFF3C9',
    hills: ['#575A9E', '#39688A', '#2B5872'],
    tree: '#1C3F58',
  },
} as const;

export type TimeOfDay = keyof typeof PALETTES;

function DaySky({ color }: { color: string }): ReactElement {
  return (
    <>
      <Circle cx="254" cy="52" r="36" fill={color} opacity={0.35} />
      <Circle cx="254" cy="52" r="23" fill={color} />
      <Cloud x={96} y={42} scale={0.9} color="#fff" />
      <Cloud x={316} y={78} scale={0.7} color="#fff" />
      <Cloud x={14} y={92} scale={0.6} color="#fff" />
    </>
  );
}

function NightSky({ color }: { color: string }): ReactElement {
  return (
    <>
      <Path d="M150 28a20 20 0 1 0 18 29 17 17 0 0 1-18-29Z" fill={color} />
      <Sparkle x={40} y={50} scale={0.6} color={color} />
      <Sparkle x={92} y={28} scale={0.4} color={color} />
      <Sparkle x={238} y={30} scale={0.7} color={color} />
      <Sparkle x={262} y={72} scale={0.4} color={color} />
      <Sparkle x={318} y={44} scale={0.6} color={color} />
      <Sparkle x={362} y={88} scale={0.4} color={color} />
      <Sparkle x={118} y={90} scale={0.4} color={color} />
      <Sparkle x={204} y={18} scale={0.3} color={color} />
    </>
  );
}

/** The background of every illustration, in a 390 × 240 coordinate system. */
export function Landscape({ timeOfDay }: { timeOfDay: TimeOfDay }): ReactElement {
  const gradientId = useId();
  const { sky, light, hills, tree } = PALETTES[timeOfDay];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={sky[0]} />
          <Stop offset={0.75} stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width="390" height="240" fill={`url(#${gradientId})`} />
      {timeOfDay === 'night' ? <NightSky color={light} /> : <DaySky color={light} />}
      <Path d="M0 150Q55 108 120 144T250 138 390 132V240H0Z" fill={hills[0]} />
      <Path d="M0 176Q80 146 180 170T390 160V240H0Z" fill={hills[1]} />
      <Tree x={38} y={176} scale={0.95} color={tree} />
      <Tree x={76} y={172} scale={0.62} color={tree} />
      <Tree x={318} y={184} scale={0.7} color={tree} />
      <Tree x={356} y={184} scale={1.05} color={tree} />
      <Path d="M0 206Q100 180 205 190T390 198V240H0Z" fill={hills[2]} />
    </>
  );
}
