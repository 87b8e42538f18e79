const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const ATTRIBUTE_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => ({
    ...config,
    modResults: AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: ATTRIBUTE_NAME,
      value,
    }),
  });
}

function addThemeAttribute(config) {
  return {
    ...config,
    modResults: AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: ATTRIBUTE_NAME,
      value: `@color/${ATTRIBUTE_NAME}`,
    }),
  };
}

/** Replaces AppCompat's teal in the date and time dialogs and in text selections. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);
};
