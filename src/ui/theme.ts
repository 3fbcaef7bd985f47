import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT = {
  cover: '#5C1030',
  onCover: '#FFFFFF',
  foil: '#EBCB8B',
  ground: '#F1F3F7',
  page: '#FFFFFF',
  rule: '#D8DBE4',
  ink: '#191A23',
  faint: '#535868',
  action: '#75143D',
  onAction: '#FFFFFF',
  actionWash: '#F7E9EF',
  good: '#0B6638',
  goodWash: '#E2F4E9',
  caution: '#7A4B00',
  cautionWash: '#FDF1D8',
  bad: '#B01E14',
  badWash: '#FDE9E6',
  info: '#27497C',
  infoWash: '#E4ECF8',
  scrim: '#00000099',
};

const DARK: Colors = {
  ...LIGHT,
  cover: '#35091C',
  ground: '#111116',
  page: '#1C1C24',
  rule: '#373845',
  ink: '#F0F0F5',
  faint: '#ABAEBD',
  action: '#F2A9C4',
  onAction: '#35091C',
  actionWash: '#35202A',
  good: '#7BDCA6',
  goodWash: '#12291D',
  caution: '#F0C36B',
  cautionWash: '#30250E',
  bad: '#FF9D92',
  badWash: '#381815',
  info: '#A9C6F5',
  infoWash: '#182335',
};

type Colors = typeof LIGHT;
export type ColorName = keyof Colors;
export type Tone = 'good' | 'caution' | 'bad' | 'info';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 6;
export const TOUCH = 48;
export const MAX_WIDTH = 1080;

export const TYPE = {
  display: { fontFamily: 'NaskhBold', fontSize: 26, lineHeight: 44 },
  title: { fontFamily: 'NaskhBold', fontSize: 20, lineHeight: 34 },
  strong: { fontFamily: 'NaskhBold', fontSize: 17, lineHeight: 29 },
  body: { fontFamily: 'Naskh', fontSize: 17, lineHeight: 29 },
  small: { fontFamily: 'Naskh', fontSize: 14, lineHeight: 24 },
  label: { fontFamily: 'NaskhBold', fontSize: 14, lineHeight: 24 },
  mono: { fontFamily: 'Mono', fontSize: 14, lineHeight: 24 },
} as const;

/** Read once, at the root, so that every part changes at the same moment. */
export const useSystemColors = (): Colors => (useColorScheme() === 'dark' ? DARK : LIGHT);

export const ColorsContext = createContext(LIGHT);

export const useColors = () => use(ColorsContext);

export const useIsWide = () => useWindowDimensions().width >= 720;
