/** Neither picker library supports the web, where dates and times are typed. */
export const WheelPicker = null;
