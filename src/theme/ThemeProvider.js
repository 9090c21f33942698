import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

/** @param {{appearance?: 'light' | 'dark' | 'system'}} props */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={theme.paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ThemeContext.Provider>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
