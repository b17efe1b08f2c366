import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinDetails } from '../../lib/text.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { AccountAvatar } from '../account/AccountAvatar.jsx';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { ProgressBar } from '../ui/ProgressBar.jsx';
import { Text } from '../ui/Text.jsx';
import { useLinkStatus } from './useLinkStatus.js';

/** Who is linked, the state of the sync, and its progress or else the time of the last one. */
export function LinkStatusCard({ account }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { icon, tone, label } = useLinkStatus(account);
  const { username, canUpload, lastSyncAt, pendingCount, progress } = account;
  const hasTotal = progress?.totalCount > 0;
  const details = progress
    ? [t(`community.phase.${progress.phase}`), hasTotal && t('community.progressCount', progress)]
    : [
        canUpload && pendingCount > 0 && t('sync.unsentCount', { count: pendingCount }),
        lastSyncAt
          ? t('community.lastSync', { time: formatDate(lastSyncAt, 'dateTime') })
          : t('community.noSync'),
      ];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AccountAvatar name={username} size={52} />
        <View style={styles.content}>
          <Text variant="sectionTitle">{username}</Text>
          <Text variant="caption" color="textSecondary">
            {canUpload ? t('community.mode.twoWay') : t('community.mode.importOnly')}
          </Text>
        </View>
      </View>
      <View style={[styles.row, styles.status]}>
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.content}>
          <Text aria-live="polite" variant="bodyStrong">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(details)}
          </Text>
        </View>
      </View>
      {progress && (
        <ProgressBar
          label={t(`community.phase.${progress.phase}`)}
          progress={hasTotal ? progress.doneCount / progress.totalCount : 0}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  content: { flex: 1 },
}));
