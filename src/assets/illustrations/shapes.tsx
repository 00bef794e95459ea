import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

interface ShapeProps {
  x: number;
  y: number;
  scale: number;
  color: string;
}

function getTransform({ x, y, scale }: ShapeProps): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Sparkle(props: ShapeProps): ReactElement {
  return (
    <Path
      transform={getTransform(props)}
      d="M0-8Q1-1 8 0 1 1 0 8-1 1-8 0-1-1 0-8Z"
      fill={props.color}
    />
  );
}

export function Cloud(props: ShapeProps): ReactElement {
  return (
    <Path
      transform={getTransform(props)}
      d="M0 20a10 10 0 0 1 4-19 15 15 0 0 1 28-4 12 12 0 0 1 16 6 9 9 0 0 1 2 17Z"
      fill={props.color}
      opacity={0.8}
    />
  );
}

export function Tree(props: ShapeProps): ReactElement {
  return (
    <G transform={getTransform(props)}>
      <Rect x="-2.5" y="-4" width="5" height="12" rx="2" fill="#7A5540" />
      <Path
        d="M0-58 13-34H7L19-16H11L24 0H-24L-11-16H-19L-7-34H-13Z"
        fill={props.color}
        stroke={props.color}
        strokeWidth="3"
        strokeLinejoin="round"
      />
    </G>
  );
}
