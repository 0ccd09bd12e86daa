export const map = {
  credit: '© OpenStreetMap, GeoNames, others',
} as const;
