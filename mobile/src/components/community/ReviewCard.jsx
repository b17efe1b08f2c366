import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COMMUNITY_RECORD_TYPES } from '../../lib/community.js';
import { joinDetails } from '../../lib/text.js';
import { useDecideReview } from '../../state/community.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { Text } from '../ui/Text.jsx';

const ICONS_BY_TYPE = {
  play: 'dice-outline',
  collectionItem: 'albums-outline',
  wishlistItem: 'bookmark-outline',
};

function CountsRow({ type, counts }) {
  const { t } = useTranslation();
  const details = Object.entries(counts).map(
    ([name, count]) => count > 0 && t(`community.changes.${name}`, { total: count }),
  );
  return (
    <ListRow
      icon={ICONS_BY_TYPE[type]}
      title={t(`community.type.${type}`)}
      value={joinDetails(details)}
    />
  );
}

/** Counts the changes that wait for the user, and takes the decision. */
export function ReviewCard({ review, onPasswordRequired }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const decideReview = useDecideReview(onPasswordRequired);
  const types = COMMUNITY_RECORD_TYPES.filter((type) => review.counts[type]);
  const wording = types.length > 0 ? review.kind : 'empty';

  const buildButtonProps = (isApproved) => ({
    disabled: decideReview.isPending,
    isLoading: decideReview.isPending && decideReview.variables.isApproved === isApproved,
    onPress: () => decideReview.mutate({ reviewId: review.id, isApproved }),
  });

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="sectionTitle">
        {t(`community.review.${wording}.title`)}
      </Text>
      <Text variant="detail" color="textSecondary">
        {t(`community.review.${wording}.message`)}
      </Text>
      <View style={styles.counts}>
        {types.map((type) => (
          <CountsRow key={type} type={type} counts={review.counts[type]} />
        ))}
      </View>
      <Button
        label={t(`community.review.${wording}.approve`)}
        variant={review.kind === 'removal' ? 'danger' : 'primary'}
        {...buildButtonProps(true)}
      />
      {types.length > 0 && (
        <Button
          isCompact
          label={t(`community.review.${wording}.decline`)}
          variant="plain"
          {...buildButtonProps(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  counts: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceInset,
  },
}));
