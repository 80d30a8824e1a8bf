module.exports = {
  dependencies: {
    // Version 5.0.13 is reported to crash iOS at launch on this React Native (its issue 924).
    // WheelPicker.ios.js uses @react-native-community/datetimepicker instead.
    'react-native-date-picker': { platforms: { ios: null } },
  },
};
