import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { LIGHT_THEME } from '@/shared/theme/colors';

// The mark has the same colors in both schemes.
const { colors, subjectFills, childColors } = LIGHT_THEME;
const OUTLINE_COLOR = '#A6A6A6';
const LINE_PROPS = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const SLOTS = [
  { transform: 'rotate(-8 56 100) translate(38 34)', fill: subjectFills.peach },
  { transform: 'translate(82 14)', fill: subjectFills.blue },
  { transform: 'rotate(8 144 100) translate(126 38)', fill: subjectFills.lemon },
];

interface FigureProps {
  fill: string;
}

function Bird({ fill, children }: FigureProps & { children?: ReactNode }): ReactNode {
  return (
    <>
      <Rect width={37} height={78} rx={12} fill={fill} />
      {children ?? [12, 25].map((x) => <Circle key={x} cx={x} cy={19} r={2.2} fill={colors.text} />)}
      <Path
        d="M14.5 24h8l-4 5.5z"
        fill={childColors.coral}
        stroke={childColors.coral}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </>
  );
}

function SleepingBird({ fill }: FigureProps): ReactNode {
  return (
    <G transform="translate(0 10)">
      <Bird fill={fill}>
        <Path d="M8.5 18q3 3.5 6 0M22.5 18q3 3.5 6 0" stroke={colors.text} {...LINE_PROPS} />
      </Bird>
      <Path d="M27 -15h7l-7 8h7" stroke={OUTLINE_COLOR} {...LINE_PROPS} />
    </G>
  );
}

function WorriedBird({ fill }: FigureProps): ReactNode {
  return (
    <>
      <Bird fill={fill} />
      <Path d="M8 14l6 -3M29 14l-6 -3" stroke={colors.text} {...LINE_PROPS} strokeWidth={1.5} />
    </>
  );
}

function Egg({ fill }: FigureProps): ReactNode {
  return (
    <>
      <Path d="M18.5 18C30 18 39 40 39 56S30 80 18.5 80 -2 72 -2 56 7 18 18.5 18z" fill={fill} />
      <Ellipse cx={12} cy={34} rx={2.5} ry={4.5} fill={colors.white} opacity={0.7} />
    </>
  );
}

function Book({ fill }: FigureProps): ReactNode {
  return (
    <>
      <Rect width={37} height={78} rx={5} fill={fill} />
      <Rect x={8} y={12} width={21} height={14} rx={3} fill={colors.white} opacity={0.8} />
      <Path d="M13 19h11" stroke={colors.text} {...LINE_PROPS} />
    </>
  );
}

function BlockColumn({ fill }: FigureProps): ReactNode {
  return (
    <>
      {[0, 26, 52].map((y) => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Rect width={37} height={23} rx={6} fill={fill} />
          <Path d="M8 9h18M8 15h10" stroke={colors.white} {...LINE_PROPS} strokeWidth={2.5} />
        </G>
      ))}
    </>
  );
}

const FIGURES = {
  birds: Bird,
  sleeping: SleepingBird,
  worried: WorriedBird,
  eggs: Egg,
  books: Book,
  blocks: BlockColumn,
};

export type IllustrationVariant = keyof typeof FIGURES;

/** The app's mark, a nest, with three figures of the given `variant` in it. */
export function NestIllustration({
  variant,
  width = 200,
}: {
  variant: IllustrationVariant;
  width?: number;
}): ReactNode {
  const Figure = FIGURES[variant];
  return (
    <Svg aria-hidden width={width} height={width * 0.75} viewBox="0 0 200 150">
      {SLOTS.map(({ transform, fill }) => (
        <G key={transform} transform={transform}>
          <Figure fill={fill} />
        </G>
      ))}
      <Path d="M26 84h148a6 6 0 0 1 6 7c-6 32-38 50-80 50s-74-18-80-50a6 6 0 0 1 6-7z" fill={colors.accent} />
      <Path
        d="M40 102h44M96 102h64M58 118h58M128 118h14"
        stroke={colors.white}
        strokeOpacity={0.7}
        {...LINE_PROPS}
        strokeWidth={4}
      />
    </Svg>
  );
}
