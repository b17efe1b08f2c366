import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../i18n/describeError.js';
import { Notice } from '../ui/Notice.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';

export function ImportErrorNotice({ error }) {
  const { t } = useTranslation();
  const message = error && describeError(t, error);
  useAnnouncement(message);
  if (!error) return null;
  return (
    <View accessible role="alert">
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        title={t('transfer.import.failed')}
        message={message}
      />
    </View>
  );
}
