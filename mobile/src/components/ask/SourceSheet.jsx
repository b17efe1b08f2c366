import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { joinDetails } from '../../lib/text.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { PageViewer } from '../rulebooks/PageViewer.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';

/** The cited passage above the rulebook page on which it is highlighted. */
export function SourceSheet({ source, ...sheetProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet
      title={source.rulebookTitle}
      subtitle={joinDetails([t('ask.source.page', { page: source.page }), source.section])}
      isFullHeight
      {...sheetProps}
    >
      <ScrollView tabIndex={0} style={styles.excerpt}>
        <Text selectable>{source.excerpt}</Text>
      </ScrollView>
      <PageViewer
        rulebookId={source.rulebookId}
        pageCount={source.pageCount}
        initialPage={source.page}
        rects={source.rects}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  excerpt: {
    flexGrow: 0,
    maxHeight: '26%',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.highlight,
  },
}));
