import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

export function ArticleDetailScreen(): ReactElement {
  return <Screen title="ArticleDetail" />;
}
