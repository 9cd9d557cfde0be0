import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { PALETTES, type ColorName } from '../lib/constants/colors';

interface ThemeColor {
  attribute: string;
  colorName: ColorName;
}

const THEME_COLORS: ThemeColor[] = [
  // Tints the date and time pickers, their buttons, and text selection. The options of
  // datetimepicker's own plugin inherit from light themes and miss the time picker's buttons.
  { attribute: 'colorAccent', colorName: 'actionBackground' },
  // Visible wherever React has not drawn. The app config's `backgroundColor` has no dark value.
  { attribute: 'android:windowBackground', colorName: 'screenBackground' },
];

const withThemeColor: ConfigPlugin<ThemeColor> = (config, { attribute, colorName }) => {
  config = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: colorName,
      value: PALETTES.light[colorName],
    });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: colorName,
      value: PALETTES.dark[colorName],
    });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: attribute,
      value: `@color/${colorName}`,
    });
    return modConfig;
  });
};

/** Gives Android's day and night theme the colours of the light and dark palette. */
const withAndroidThemeColors: ConfigPlugin = (config) =>
  withPlugins(
    config,
    THEME_COLORS.map((themeColor) => [withThemeColor, themeColor]),
  );

export default withAndroidThemeColors;
