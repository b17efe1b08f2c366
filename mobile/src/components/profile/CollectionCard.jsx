import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCollectionPreview } from '../../state/library/collection.js';
import { spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { navigateToGame } from '../games/useOpenGame.js';
import { AddToCollectionSheet } from '../library/AddToCollectionSheet.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { useSheet } from '../ui/useSheet.js';
import { LibraryCard } from './LibraryCard.jsx';

const COVER_COUNT = 4;
const INITIAL_COVER_SIZE = 72;

/** The size of the collection and the covers of its newest games. */
export function CollectionCard() {
  const { t } = useTranslation();
  const { data: preview, error } = useCollectionPreview(COVER_COUNT);
  const addSheet = useSheet();
  const [coverSize, setCoverSize] = useState(INITIAL_COVER_SIZE);

  const fitCovers = ({ nativeEvent: { layout } }) =>
    setCoverSize((layout.width + spacing.sm) / COVER_COUNT - spacing.sm);

  return (
    <>
      <LibraryCard
        listName="collection"
        title={t('collection.title')}
        itemCount={preview?.itemCount}
        error={error}
        emptyState={{
          message: t('collection.empty.message'),
          action: { label: t('collection.add'), onPress: addSheet.open },
        }}
      >
        <View onLayout={fitCovers} style={styles.covers}>
          {preview?.items.map(({ game }) => (
            <PressableScale
              key={game.id}
              aria-label={game.name}
              onPress={() => navigateToGame(game.id)}
            >
              <GameCover game={game} size={coverSize} />
            </PressableScale>
          ))}
        </View>
      </LibraryCard>
      <AddToCollectionSheet {...addSheet.props} />
    </>
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', gap: spacing.sm },
});
