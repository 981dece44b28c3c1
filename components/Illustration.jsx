// The drawings of the empty, no-results and error states.
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';

function PriceTag({ colors, transform }) {
  return (
    <G transform={transform} stroke={colors.header}>
      <Path d="M0 16 14 0h32a4 4 0 0 1 4 4v24a4 4 0 0 1-4 4H14z" fill={colors.result} />
      <Circle cx={14} cy={16} r={1.5} fill={colors.header} />
      <Path d="M26 12h14M26 20h14" />
    </G>
  );
}

function PageStack({ colors, children }) {
  return (
    <>
      <Rect
        x={22}
        y={36}
        width={70}
        height={86}
        rx={12}
        fill={colors.summary}
        stroke="none"
        transform="rotate(-10 57 79)"
      />
      <Rect x={46} y={28} width={80} height={96} rx={12} fill={colors.surface} />
      {children}
    </>
  );
}

function PhotosDrawing({ colors }) {
  return (
    <PageStack colors={colors}>
      <Circle cx={104} cy={54} r={8} fill={colors.result} stroke="none" />
      <Path d="m58 98 20-26 14 17 8-9 14 18z" fill={colors.primary} />
      <PriceTag colors={colors} transform="translate(108 88) rotate(18)" />
    </PageStack>
  );
}

function QuoteDrawing({ colors }) {
  return (
    <PageStack colors={colors}>
      <Path d="M60 48h26" strokeWidth={6} />
      <Path d="M60 68h30M102 68h10M60 82h24M102 82h10M60 96h28" />
      <PriceTag colors={colors} transform="translate(108 92) rotate(18)" />
    </PageStack>
  );
}

function SearchDrawing({ colors }) {
  return (
    <PageStack colors={colors}>
      <Path d="M60 50h40M60 64h22" />
      <Circle cx={108} cy={94} r={22} fill={colors.result} />
      <Path d="m125 111 16 16" strokeWidth={8} />
    </PageStack>
  );
}

function ErrorDrawing({ colors }) {
  return (
    <PageStack colors={colors}>
      <Path d="M60 50h40M60 64h22" />
      <G stroke={colors.header}>
        <Path d="m114 74 32 56H82z" fill={colors.result} />
        <Path d="M114 95v14M114 119v.5" strokeWidth={5} />
      </G>
    </PageStack>
  );
}

function HistoryDrawing({ colors }) {
  return (
    <PageStack colors={colors}>
      <Path d="M60 52h14M67 45v14M88 48h18M88 57h18M60 80h16" />
      <G stroke={colors.header}>
        <Circle cx={114} cy={104} r={24} fill={colors.result} />
        <Path d="M114 91v14l9 6" />
      </G>
    </PageStack>
  );
}

const DRAWINGS = {
  photos: PhotosDrawing,
  quote: QuoteDrawing,
  search: SearchDrawing,
  error: ErrorDrawing,
  history: HistoryDrawing,
};

export function Illustration({ name, size }) {
  const colors = useColors();
  const Drawing = DRAWINGS[name];
  return (
    <Svg width={size} height={size} viewBox="0 0 160 160" aria-hidden>
      <Circle cx={80} cy={80} r={76} fill={colors.primaryContainer} />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Drawing colors={colors} />
      </G>
    </Svg>
  );
}
