// Colour tokens of the light and dark themes. LOOK.md describes their use.

const sharedColors = {
  onHeader: '#FFFFFF',
  result: '#FFDE1A',
  summary: '#9BE8F0',
  accentButton: '#FFFFFF',
  onAccent: '#14231A',
  onAccentSecondary: '#3E4A41',
  backdrop: '#000000',
  shadow: 'rgba(0, 0, 0, 0.28)',
};

export const lightColors = {
  ...sharedColors,
  header: '#27592D',
  background: '#F5F6F2',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  inputBackground: '#EDEFE9',
  border: '#DFE3DA',
  text: '#14231A',
  textSecondary: '#5A685E',
  primary: '#27592D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEEDD',
  error: '#B3261E',
  errorContainer: '#FFEBEE',
  warning: '#8A4B00',
  inverseSurface: '#14231A',
  onInverseSurface: '#FFFFFF',
};

export const darkColors = {
  ...sharedColors,
  header: '#17301B',
  background: '#0F1511',
  surface: '#1A231D',
  raisedSurface: '#3A4A3F',
  inputBackground: '#243028',
  border: '#2E3B32',
  text: '#EEF3EC',
  textSecondary: '#A7B5AA',
  primary: '#8FD694',
  onPrimary: '#0F1511',
  primaryContainer: '#21382A',
  error: '#FFB4AB',
  errorContainer: '#3D1F1C',
  warning: '#FFCC80',
  inverseSurface: '#EEF3EC',
  onInverseSurface: '#14231A',
};

const neutralBadge = { background: '#EDEFE9', text: '#3E4A41' };
const blueBadge = { background: '#E3F2FD', text: '#0D4F8B' };
const greenBadge = { background: '#E8F5E9', text: '#27592D' };

export const statusColors = {
  new: neutralBadge,
  sourcing: { background: '#FFF3E0', text: '#8A4B00' },
  ordered: blueBadge,
  arrived: { background: '#F3E5F5', text: '#6A1B7A' },
  delivered: greenBadge,
  draft: neutralBadge,
  sent: blueBadge,
  accepted: greenBadge,
  expired: { background: '#FFEBEE', text: '#B3261E' },
};

export const priceComponentColors = {
  cost: '#14231A',
  markup: '#2E7D32',
  shipping: '#1565C0',
  tax: '#A05A00',
  fee: '#8E24AA',
};
