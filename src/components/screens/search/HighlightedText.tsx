import { Fragment, type ReactElement } from 'react';
import { makeStyles } from '../../../hooks/makeStyles';
import type { Highlighted } from '../../../types/api/search';
import { Text } from '../../ui/Text';

/** Goes inside a Text, whose size it takes. */
export function HighlightedText({ text, hits }: Highlighted): ReactElement {
  const styles = useStyles();
  return (
    <>
      {hits.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(hits[index - 1]?.end ?? 0, start)}
          <Text testID="hit" strong color="ink" style={styles.hit}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(hits.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = makeStyles((colors) => ({ hit: { backgroundColor: colors.noticeGround } }));
