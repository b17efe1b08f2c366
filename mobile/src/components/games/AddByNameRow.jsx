import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildCustomGame } from '../../lib/games.js';
import { useServices } from '../../state/runtime.js';
import { createThemedStyles, radii } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { ListRow } from '../ui/ListRow.jsx';

/** Offers a game that the catalogue lacks. `onAdd(game)` receives it unsaved. */
export function AddByNameRow({ name, onAdd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { createUuid } = useServices();
  return (
    <ListRow
      leading={
        <View style={styles.tile}>
          <Icon name="add" size={24} color="primary" />
        </View>
      }
      title={t('games.picker.addByName', { name })}
      subtitle={t('games.picker.addByNameHint')}
      trailing={null}
      onPress={() => onAdd(buildCustomGame({ uuid: createUuid(), name }))}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primarySubtle,
  },
}));
