/** A dash pattern tells the lines of the graph apart without color. */
export const METRICS = [
  { name: 'views', icon: 'eye-outline', color: 'primary', dashPattern: undefined },
  { name: 'clicks', icon: 'chatbubble-outline', color: 'success', dashPattern: [7, 3] },
  { name: 'shares', icon: 'share-social-outline', color: 'warning', dashPattern: [2, 3] },
] as const;

export type Metric = (typeof METRICS)[number];
