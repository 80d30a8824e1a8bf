export default {
  category: {
    cafe: 'Café',
    restaurant: 'Restaurant',
    convenience: 'Convenience store',
    bakery: 'Bakery',
    bar: 'Bar',
    retail: 'Shop',
    leisure: 'Leisure',
    other: 'Other',
  },
  validation: {
    methods: 'Choose at least one check method.',
    placeholderBssid: 'This is what a phone shows when it hides the Wi-Fi. Enter the real BSSID.',
    tooManyBssids: 'A store can have at most 20 BSSIDs.',
  },
  errors: {
    tooManyStores: 'An owner can have at most {{limit}} stores.',
    bssidRequired: 'Add a BSSID, or turn on another check method.',
    archived: 'This store has closed its account.',
  },
};
