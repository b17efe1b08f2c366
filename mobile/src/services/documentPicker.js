import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  /**
   * @param {string[]} mimeTypes
   * @returns {Promise<{ uri: string, name: string, size?: number } | null>} Null when cancelled.
   */
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    return assets?.[0] ?? null;
  },
};
