import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCardContext } from '../../../hooks/useCatalog';
import { useStrings } from '../../../hooks/useLanguage';
import { makeStyles } from '../../../hooks/useTheme';
import type { KnownArticle } from '../../../utils/articles/knownArticle';
import { toCardData } from '../../../utils/articles/toCardData';
import { RADIUS, TARGET } from '../../../utils/theme/theme';
import { Badges } from '../../article/Badges';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { AuthorRows, TagRows } from './FollowFromArticle';

const NAMED_AUTHORS = 3;

/** A line of the head that opens to the rows for following or muting what it names. */
function Opening({ rows, children }: { rows: ReactNode; children: ReactNode }): ReactElement {
  const [t, styles] = [useStrings('following'), useStyles()];
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={open}
        accessibilityHint={t('title')}
        onPress={() => setOpen(!open)}
        style={styles.line}
      >
        <View style={styles.words}>{children}</View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {open && <View style={styles.rows}>{rows}</View>}
    </>
  );
}

export function ArticleHead({ article }: { article: KnownArticle }): ReactElement {
  const [t, styles] = [useStrings('article'), useStyles()];
  const data = toCardData(article, useCardContext(), 'full');
  const { authors } = article;
  return (
    <View style={styles.head}>
      {data.warning && (
        <Banner
          inset
          icon="warning-outline"
          tone={data.warning === 'retracted' ? 'danger' : 'notice'}
          message={t(`warningNotices.${data.warning}`)}
        />
      )}
      <Opening rows={<TagRows article={article} groups={['journal']} />}>
        <View style={styles.source}>
          <Text variant="secondary" strong color="accent">
            {data.journal}
          </Text>
          <Text variant="secondary" color="muted">
            {data.freeFullText ? `${data.date} · ${t('freeFullText')}` : data.date}
          </Text>
        </View>
      </Opening>
      <Text variant="articleTitle" heading={1} selectable lang="en">
        {data.title}
      </Text>
      {authors.length > 0 && (
        <Opening rows={<AuthorRows names={authors} />}>
          <Text variant="secondary" color="muted">
            {authors.slice(0, NAMED_AUTHORS).join(', ')}
            {authors.length > NAMED_AUTHORS && (
              <Text strong color="accent">{`  +${authors.length - NAMED_AUTHORS}`}</Text>
            )}
          </Text>
        </Opening>
      )}
      {data.design || data.topics.length > 0 ? (
        <Opening rows={<TagRows article={article} groups={['topic', 'design']} />}>
          <Badges data={data} />
        </Opening>
      ) : (
        <Badges data={data} />
      )}
      {article.hasErratum && <Banner inset icon="create-outline" message={t('erratum')} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  head: { gap: 8, marginBottom: 20 },
  source: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  // The target reaches into the gaps around it, so that the line takes little more room than a plain one.
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: -8,
    paddingVertical: 8,
    zIndex: 1,
  },
  words: { flexShrink: 1 },
  rows: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.hairline,
  },
}));
