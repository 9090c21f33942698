import { memoize } from 'lodash';
import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';

/** Returns a hook that provides the styles of `buildStyles(theme)`, created once per theme. */
export function makeStyles(buildStyles) {
  const getStyles = memoize(theme => StyleSheet.create(buildStyles(theme)));

  return function useStyles() {
    return getStyles(useTheme());
  };
}
