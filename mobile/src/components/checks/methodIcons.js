export const METHOD_ICONS = { gps: 'location', wifi: 'wifi', qr: 'qr-code' };
