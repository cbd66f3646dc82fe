/** The colours of LOOK.md, shared by the app and the server-rendered pages. */
export const lightPalette = {
  background: '#FFFFFF',
  groupedBackground: '#F2F4F6',
  surface: '#FFFFFF',
  fill: '#EBEEF1',
  separator: '#D9DEE3',
  fieldBorder: '#818D96',
  text: '#10181D',
  secondaryText: '#55626B',
  accent: '#00658F',
  onAccent: '#FFFFFF',
  accentSoft: '#E0F0F7',
  success: '#176E3A',
  successSoft: '#E2F4E8',
  warning: '#855000',
  warningSoft: '#FFF2D6',
  danger: '#B8231B',
  dangerSoft: '#FDE9E7',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  background: '#0B0F12',
  groupedBackground: '#0B0F12',
  surface: '#181E23',
  fill: '#232B31',
  separator: '#2E383F',
  fieldBorder: '#616E77',
  text: '#F1F4F6',
  secondaryText: '#A2AFB8',
  accent: '#5EC2EE',
  onAccent: '#04202D',
  accentSoft: '#10303F',
  success: '#62D48C',
  successSoft: '#12301E',
  warning: '#F4BF5E',
  warningSoft: '#372A0F',
  danger: '#FF8E85',
  dangerSoft: '#3E1A18',
};
