/** Each primary swatch has a contrast of at least 4.5:1 with white button text. */
export const PRIMARY_SWATCHES = [
  { name: 'blue', color: '#0A6FB0' },
  { name: 'navy', color: '#1E3A5F' },
  { name: 'green', color: '#1E6B52' },
  { name: 'terracotta', color: '#B5482A' },
  { name: 'wine', color: '#8C1D40' },
  { name: 'purple', color: '#5B3FA8' },
] as const;

export const ACCENT_SWATCHES = [
  { name: 'mint', color: '#01E8AD' },
  { name: 'sky', color: '#7DD3FC' },
  { name: 'gold', color: '#F2B84B' },
  { name: 'coral', color: '#FF8A70' },
  { name: 'pink', color: '#F9A8D4' },
  { name: 'sand', color: '#E3D3B5' },
] as const;

export type Swatch = (typeof PRIMARY_SWATCHES)[number] | (typeof ACCENT_SWATCHES)[number];
