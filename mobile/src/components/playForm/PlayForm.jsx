import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useFormatters } from '../../i18n/useFormatters.js';
import { setLowestScoreBest, setMode } from '../../lib/plays/lineup.js';
import { createPlayFormSchema } from '../../lib/plays/playForm.js';
import { PLAY_LIMITS } from '../../lib/plays/playRecord.js';
import { useReadGameDefaults } from '../../state/plays/formValues.js';
import { useStorePhotos } from '../../state/plays/photoSources.js';
import { useSavePlay } from '../../state/plays/plays.js';
import { usePlayHaptic } from '../../state/settings.js';
import { useToday } from '../../state/useToday.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { DateField } from './DateField.jsx';
import { DiscardGuard } from './DiscardGuard.jsx';
import { FormTextField } from './FormTextField.jsx';
import { GameField } from './GameField.jsx';
import { LineupField } from './LineupField.jsx';
import { PhotosField } from './PhotosField.jsx';
import { PlaceField } from './PlaceField.jsx';
import { PlayOptions } from './PlayOptions.jsx';

const DURATION_PRESETS_MIN = [15, 30, 45, 60, 90, 120, 180];

/**
 * @param {object} props
 * @param {'blank' | 'draft' | 'stored'} props.origin Where `initialValues` come from. A draft is a
 *   finished game of the life counter, which exists nowhere else.
 */
export function PlayForm({ playId, initialValues, origin, onSaved }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const today = useToday();
  const playHaptic = usePlayHaptic();
  const readGameDefaults = useReadGameDefaults();
  const savePlay = useSavePlay(playId);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const storedValues = origin === 'stored' ? initialValues : undefined;
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createPlayFormSchema({ today, storedValues })),
    shouldFocusError: false,
  });
  const { control, formState, getFieldState, getValues, handleSubmit, resetField, setValue } = form;
  const storePhotos = useStorePhotos((photoId) =>
    setValue('photoIds', [...getValues('photoIds'), photoId], { shouldDirty: true }),
  );
  const hasEdits = formState.isDirty || origin === 'draft';

  // Leaving waits for the render in which DiscardGuard has stopped blocking it.
  const finishEditing = useEffectEvent(() => {
    playHaptic('success');
    onSaved();
  });
  useEffect(() => {
    if (savePlay.isSuccess) finishEditing();
  }, [savePlay.isSuccess]);

  /** Suggests how `game` was last played, wherever the user has entered nothing. */
  async function applyGameDefaults(game) {
    if (origin !== 'blank') return;
    const { mode, isLowestScoreBest, durationMin } = await readGameDefaults(game);
    const lineup = getValues('lineup');
    if (lineup.players.every((player) => player.score === null) && !lineup.hasManualWinners) {
      setValue('lineup', setLowestScoreBest(setMode(lineup, mode), isLowestScoreBest));
    }
    if (!getFieldState('duration').isDirty) {
      resetField('duration', { defaultValue: String(durationMin ?? '') });
    }
  }

  function revealErrors(errors) {
    playHaptic('warning');
    if (errors.game || errors.lineup) {
      scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
    } else if (errors.duration) {
      form.setFocus('duration');
    }
  }

  const submitForm = () => handleSubmit((fields) => savePlay.mutate(fields), revealErrors)();

  return (
    <ScrollBody
      ref={scrollRef}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('plays.form.save')}
          isLoading={savePlay.isPending || savePlay.isSuccess}
          disabled={storePhotos.isPending}
          onPress={submitForm}
        />
      }
    >
      <GameField control={control} onSelect={applyGameDefaults} />
      <LineupField control={control} />
      <PlayOptions control={control} />
      <DateField control={control} />
      <FormTextField
        control={control}
        name="duration"
        label={t('plays.form.duration')}
        keyboardType="number-pad"
        maxLength={7}
        selectTextOnFocus
        suggestions={DURATION_PRESETS_MIN.map((minutes) => ({
          label: formatDuration(minutes),
          value: String(minutes),
        }))}
      />
      <PlaceField control={control} />
      <PhotosField control={control} storePhotos={storePhotos} />
      <FormTextField
        control={control}
        name="note"
        label={t('plays.field.note')}
        placeholder={t('plays.form.notePlaceholder')}
        maxLength={PLAY_LIMITS.noteLength}
        multiline
      />
      <DiscardGuard hasUnsavedEdits={hasEdits && !savePlay.isSuccess} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
