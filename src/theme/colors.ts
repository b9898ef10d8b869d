const light = {
  background: '#F6F7F2',
  card: '#FFFFFF',
  resultCard: '#DFF0E1',
  track: '#E4E8E0',
  text: '#17211A',
  muted: '#55625A',
  accent: '#1E6B3C',
  onAccent: '#FFFFFF',
  partB: '#1F5C99',
  danger: '#B3261E',
  caution: '#FBEFD0',
  edge: '#7F8B83',
  hairline: '#DDE2DA',
  scrim: '#00000099',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#101512',
  card: '#1B231E',
  resultCard: '#183322',
  track: '#2C372F',
  text: '#E9F0EA',
  muted: '#A3B1A7',
  accent: '#7FD39A',
  onAccent: '#0C2414',
  partB: '#8DBDF0',
  danger: '#FFB4AB',
  caution: '#3B3115',
  edge: '#6C7A70',
  hairline: '#2C372F',
  scrim: '#000000B3',
};

export const palettes = { light, dark };
