import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareText: (text) => Share.share({ message: text }),
  shareFile: (uri, { fileName, mimeType }) => shareAsync(uri, { dialogTitle: fileName, mimeType }),
};
