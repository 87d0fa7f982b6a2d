const { AndroidConfig, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const DARK_PRIMARY_COLOR = '#4CC3DF';

function setAccentColor(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorPrimary',
  });
  return modConfig;
}

function setDarkPrimaryColor(modConfig) {
  modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
    name: 'colorPrimary',
    value: DARK_PRIMARY_COLOR,
  });
  return modConfig;
}

/** Gives native dialogs, such as the date picker, the app's primary color. */
module.exports = function withAndroidAccentColor(config) {
  return withAndroidColorsNight(withAndroidStyles(config, setAccentColor), setDarkPrimaryColor);
};
