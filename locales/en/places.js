export default {
  distanceM: '{{distance, number}} m',
  distanceKm: '{{distance, number}} km',
  useCurrentLocation: 'Use my current location',
  search: {
    placeholder: 'District, station or road',
    partial: 'Nearest known part of the address',
    noResults: 'No place matches. Try a district, such as 마포구 or Mapo.',
  },
  map: { label: 'Map', north: 'N', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  find: {
    title: 'Find Stores',
    searchLabel: 'Search an address',
    radius: 'Search radius',
    near: {
      place: 'Near {{label}}',
      device: 'Near your current location',
      map: 'Near the point on the map',
    },
    startTitle: 'Where do you want to work?',
    startBody: 'Search a district, station or address above.',
    emptyTitle: 'No stores are hiring here',
    emptyBody: 'Try a wider radius, another category or another place.',
    widen: 'Search within {{radiusKm}} km',
  },
  validation: { radius: 'Choose a radius of 1, 3 or 5 km.' },
};
