import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_WISHLIST_NOTE_LENGTH, WISHLIST_LEVELS } from '../../lib/wishlist.js';
import { usePlayHaptic } from '../../state/settings.js';
import { RadioRow } from '../ui/RadioRow.jsx';
import { TextField } from '../ui/TextField.jsx';

const LEVEL_ICONS = {
  mustHave: 'flame-outline',
  loveToHave: 'heart-outline',
  likeToHave: 'thumbs-up-outline',
  thinkingAboutIt: 'bulb-outline',
};

/** The level and note inputs of the form that `control` belongs to. */
export function WishlistFields({ control }) {
  const { t } = useTranslation();
  const playHaptic = usePlayHaptic();
  const { field: levelField } = useController({ control, name: 'level' });
  const { field: noteField, fieldState: noteState } = useController({ control, name: 'note' });
  const noteLengths = { length: noteField.value.length, max: MAX_WISHLIST_NOTE_LENGTH };

  function selectLevel(level) {
    playHaptic('selection');
    levelField.onChange(level);
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('collection.wishlist.priority')}>
        {Object.entries(WISHLIST_LEVELS).map(([levelName, level]) => (
          <RadioRow
            key={levelName}
            icon={LEVEL_ICONS[levelName]}
            title={t(`collection.wishlist.levels.${levelName}`)}
            isSelected={level === levelField.value}
            onPress={() => selectLevel(level)}
          />
        ))}
      </View>
      <TextField
        multiline
        label={t('collection.wishlist.note')}
        placeholder={t('collection.wishlist.notePlaceholder')}
        hint={t('collection.wishlist.noteLength', noteLengths)}
        error={noteState.error && t('collection.wishlist.noteTooLong', noteLengths)}
        value={noteField.value}
        onChangeText={noteField.onChange}
      />
    </>
  );
}
