export const map = {
  ofGermany: 'Map of Germany',
  ofRoute: 'Map of the route from {{origin}} to {{destination}}',
  arrival: 'Arr. {{time}}',
  departure: 'Dep. {{time}}',
  changeTimes: 'arr. {{arrival}}, dep. {{departure}}',
  credit: '© OpenStreetMap, GeoNames, others',
} as const;
