import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useInterests } from '../../../hooks/useInterests';
import { useStrings } from '../../../hooks/useLanguage';
import { usePicks } from '../../../hooks/usePicks';
import { makeStyles } from '../../../hooks/useTheme';
import type { TopPick } from '../../../types/api/picks';
import { markOf } from '../../../utils/articles/feedReads';
import { findJournal } from '../../../utils/filters/optionLabels';
import { GUTTER, TARGET } from '../../../utils/theme/theme';
import { ArticleRow } from '../../article/ArticleRow';
import { OfflineBanner } from '../../article/OfflineBanner';
import { SkeletonRows } from '../../article/SkeletonRows';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/ToastProvider';
import { Touchable } from '../../ui/Touchable';

const LARGE_STUDY = 1000;

export function PicksScreen(): ReactElement {
  const [t, common, failures] = [useStrings('picks'), useStrings('common'), useStrings('failures')];
  const [styles, toast, navigation] = [useStyles(), useToast(), useNavigation()];
  const { picks, loading, failure, dismissed, reload, setDismissed, reset } = usePicks();
  const [asking, setAsking] = useState(false);
  const back = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs');
  const retry = { label: common('retry'), onPress: reload };

  async function dismiss(id: string, on: boolean): Promise<void> {
    const failed = await setDismissed(id, on);
    if (failed) toast.show({ message: `${t('notChanged')} ${failures(failed)}` });
  }

  async function confirmReset(): Promise<void> {
    setAsking(false);
    const failed = await reset();
    toast.show({ message: failed ? `${t('notChanged')} ${failures(failed)}` : t('wasReset') });
  }

  if (!picks) {
    return (
      <Screen title={t('title')} onBack={back}>
        {failure ? (
          <EmptyState title={t('notLoaded')} message={failures(failure)} action={retry} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }
  const outdated = picks.items.some(({ id }) => dismissed.includes(id));
  return (
    <Screen title={t('title')} onBack={back} header={<OfflineBanner />}>
      {/* A new order is read from the top. */}
      <ScrollView key={picks.items.map(({ id }) => id).join()}>
        {failure && failure !== 'offline' && <Banner message={failures(failure)} action={retry} />}
        {picks.items.length > 0 ? (
          <Text variant="secondary" color="muted" style={styles.span}>
            {t('span', { count: picks.days })}
          </Text>
        ) : (
          <EmptyState
            icon="ribbon-outline"
            title={t('empty')}
            message={t('emptyHint', { count: picks.days })}
          />
        )}
        {picks.items.map((pick) =>
          dismissed.includes(pick.id) ? (
            <Banner
              key={pick.id}
              tone="info"
              message={t('dismissed')}
              action={{ label: common('undo'), onPress: () => void dismiss(pick.id, false) }}
            />
          ) : (
            <ArticleRow
              key={pick.id}
              article={pick}
              mark={markOf(pick)}
              leading={pick.leading}
              footer={<PickFooter pick={pick} onDismiss={() => void dismiss(pick.id, true)} />}
            />
          ),
        )}
        <View style={styles.end}>
          {outdated && (
            <Button variant="outlined" label={t('pickAgain')} busy={loading} onPress={reload} />
          )}
          <Text variant="secondary" color="muted" style={styles.centred}>
            {t('learning')}
          </Text>
          {(picks.learned || picks.dismissedCount > 0 || outdated) && (
            <Button variant="text" label={t('reset')} onPress={() => setAsking(true)} />
          )}
        </View>
      </ScrollView>
      {asking && (
        <Dialog
          title={t('resetTitle')}
          message={t('resetMessage')}
          confirmLabel={t('resetConfirm')}
          onConfirm={() => void confirmReset()}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

/** Why it was picked, in a few words, and for which interest if the reader has several. */
function useReason({ reason, interestIds, ...pick }: TopPick): string {
  const [t, catalog, interests] = [useStrings('picks'), useCatalog(), useInterests()?.interests];
  if (reason.kind !== 'importance') {
    const words = reason.words.join(', ');
    return words ? `${t(`reasons.${reason.kind}`)}: ${words}` : t(`reasons.${reason.kind}`);
  }
  const merits = [
    pick.leading && t(pick.designId === 'guideline' ? 'merits.guideline' : 'merits.trial'),
    catalog && findJournal(catalog, pick.journalId)?.top && t('merits.journal'),
    !pick.leading && (pick.participants ?? 0) >= LARGE_STUDY && t('merits.size'),
  ].filter(Boolean);
  const interest = interests?.[1] && interests.find(({ id }) => interestIds.includes(id));
  if (merits.length > 0) return merits.join(' · ');
  return interest ? t('merits.ofInterest', { name: interest.label }) : t('merits.ofFeed');
}

function PickFooter({ pick, onDismiss }: { pick: TopPick; onDismiss: () => void }): ReactElement {
  const [styles, t, reason] = [useStyles(), useStrings('picks'), useReason(pick)];
  return (
    <View style={styles.footer}>
      <Text variant="meta" strong color="accent" testID="reason" style={styles.reason}>
        {reason}
      </Text>
      <Touchable accessibilityHint={pick.title} onPress={onDismiss} style={styles.less}>
        <Text variant="meta" color="muted" style={styles.underlined}>
          {t('less')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  span: {
    marginHorizontal: GUTTER,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.ink,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: GUTTER },
  reason: { flexGrow: 1, flexBasis: 150, paddingVertical: 8 },
  less: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: GUTTER,
    outlineOffset: -2,
  },
  underlined: { textDecorationLine: 'underline' },
  end: { alignItems: 'center', gap: 12, padding: GUTTER, paddingBottom: 40 },
  centred: { textAlign: 'center' },
}));
