export const PLAYER_COLORS = [
  '#F28B7D',
  '#7DB4EA',
  '#6CCBA4',
  '#F0C35C',
  '#B9A0F0',
  '#F09BC6',
  '#B7D36B',
  '#AEB8C8',
];

export const PLAYER_PATTERNS = [
  'dots',
  'stripes',
  'grid',
  'rings',
  'waves',
  'chevrons',
  'triangles',
  'crosses',
];
