import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../lib/text.js';
import { useRulebookCopy } from '../../state/rulebooks/pages.js';
import { useRulebookSwitch } from '../../state/rulebooks/preferences.js';
import { spacing } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { ProgressBar } from '../ui/ProgressBar.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { useSheet } from '../ui/useSheet.js';
import { FoundRulebookActions } from './FoundRulebookActions.jsx';
import { OwnRulebookActions } from './OwnRulebookActions.jsx';
import { ReaderSheet } from './ReaderSheet.jsx';

/** A ready rulebook. Tapping it opens its pages, and its menu holds its options. */
export function RulebookRow({ rulebook }) {
  const { t } = useTranslation();
  const reader = useSheet();
  const menu = useSheet();
  const [isActive, setIsActive] = useRulebookSwitch(rulebook);
  const { isSaved, setIsSaved, progress } = useRulebookCopy(rulebook);
  const isSaving = progress !== null;
  const details = joinDetails([
    t('rulebooks.pageCount', { count: rulebook.pageCount }),
    t(`rulebooks.languages.${rulebook.lang}`, { defaultValue: '' }),
    rulebook.origin === 'found' &&
      t('rulebooks.foundAt', { host: new URL(rulebook.sourceUrl).hostname }),
    rulebook.origin === 'player' && t('rulebooks.addedByYou'),
  ]);

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          icon={isActive ? 'book-outline' : 'eye-off-outline'}
          title={rulebook.title}
          subtitle={joinDetails([
            details,
            isSaved && t('rulebooks.saved'),
            !isActive && t('rulebooks.switchedOff'),
          ])}
          trailing={null}
          onPress={reader.open}
        />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('rulebooks.options', { title: rulebook.title })}
        onPress={menu.open}
      />
      <ReaderSheet {...reader.props} rulebook={rulebook} />
      <Sheet {...menu.props} title={rulebook.title} subtitle={details}>
        <View>
          <SwitchRow
            icon="chatbubble-ellipses-outline"
            title={t('rulebooks.useForAnswers')}
            subtitle={t('rulebooks.useForAnswersHint')}
            value={isActive}
            onValueChange={setIsActive}
          />
          <SwitchRow
            icon="download-outline"
            title={t('rulebooks.keepOnPhone')}
            subtitle={t('rulebooks.keepOnPhoneHint')}
            value={isSaved || isSaving}
            disabled={isSaving}
            onValueChange={setIsSaved}
          />
          {isSaving && <ProgressBar label={t('rulebooks.keepOnPhone')} progress={progress} />}
          {rulebook.origin === 'found' && <FoundRulebookActions rulebook={rulebook} />}
          {rulebook.origin === 'player' && <OwnRulebookActions rulebook={rulebook} />}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  main: { flex: 1 },
});
