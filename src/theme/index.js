export { brandColors, tones } from './colors';
export { makeStyles } from './makeStyles';
export { swatches } from './swatches';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, radii, sizes, spacing, typography } from './tokens';
export { ListPaneContext, useLayout } from './useLayout';
