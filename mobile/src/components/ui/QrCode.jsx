import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';

/** Draws `value` as a QR code. The parent supplies the light background and the quiet zone. */
export function QrCode({ value, size, color }) {
  const modules = [...toQR(value)];
  const columnCount = Math.sqrt(modules.length);
  const squares = modules.map((isDark, index) =>
    isDark ? `M${index % columnCount} ${Math.floor(index / columnCount)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${columnCount} ${columnCount}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}
