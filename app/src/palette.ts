/** Colours by role. Each `text…` and `…Text` colour reads at 4.5:1 or more on every surface. */
export const lightColors = {
  page: '#faf8f5',
  inset: '#f5f2ed',
  groupedPage: '#f5f2ed',
  card: '#ffffff',
  border: '#e6e0d6',
  borderStrong: '#d9d1c4',
  text: '#2a2520',
  textSecondary: '#5c564e',
  textFaint: '#6f6962',
  accent: '#f5b800',
  onAccent: '#2a2520',
  accentText: '#7d5c00',
  accentWash: '#fef7e0',
  good: '#4abe4a',
  goodText: '#1e7431',
  bad: '#d84040',
  badText: '#b3261e',
  badWash: '#fdeeec',
  pressed: 'rgba(42, 37, 32, 0.07)',
  scrim: 'rgba(20, 17, 14, 0.5)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#1e1e22',
  inset: '#27272c',
  groupedPage: '#0c0c0d',
  card: '#1c1c21',
  border: '#3a3a42',
  borderStrong: '#48484f',
  text: '#e8e6e3',
  textSecondary: '#c4c0ba',
  textFaint: '#9f9b93',
  accent: '#f5b800',
  onAccent: '#2a2520',
  accentText: '#f5c842',
  accentWash: '#302808',
  good: '#4abe4a',
  goodText: '#6fd36f',
  bad: '#d84040',
  badText: '#ff8f87',
  badWash: '#381c1c',
  pressed: 'rgba(255, 255, 255, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** For whatever lies on or around a picture, in either scheme. */
export const overPicture = {
  backdrop: '#0c0c0d',
  shade: 'rgba(0, 0, 0, 0.6)',
  text: '#ffffff',
};
