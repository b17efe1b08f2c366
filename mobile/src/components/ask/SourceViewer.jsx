import { ScrollView, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { useIsPaneWide } from '../panes/paneContexts.js';
import { PageViewer } from '../rulebooks/PageViewer.jsx';
import { Text } from '../ui/Text.jsx';

/** The cited passage, above or beside the rulebook page on which it is highlighted. */
export function SourceViewer({ source }) {
  const styles = useStyles();
  const isWide = useIsPaneWide();
  return (
    <View style={[styles.viewer, isWide && styles.wideViewer]}>
      <ScrollView
        tabIndex={0}
        style={[styles.excerpt, isWide ? styles.sideExcerpt : styles.topExcerpt]}
      >
        <Text selectable>{source.excerpt}</Text>
      </ScrollView>
      <PageViewer
        rulebookId={source.rulebookId}
        pageCount={source.pageCount}
        initialPage={source.page}
        rects={source.rects}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1 },
  wideViewer: { flexDirection: 'row', paddingTop: spacing.xs },
  excerpt: {
    flexGrow: 0,
    marginLeft: spacing.screen,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.highlight,
  },
  topExcerpt: { maxHeight: '26%', marginRight: spacing.screen, marginBottom: spacing.md },
  sideExcerpt: { alignSelf: 'flex-start', width: '36%', maxHeight: '100%' },
}));
