import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { LoadingCards } from './LoadingCards';
import { Scroll } from './Scroll';
import { StateMessage } from './StateMessage';

/** Cached data outlives a transient failure, but not a refusal such as lost access. */
export function hasUsableData(query) {
  return query.data !== undefined && (!query.error || query.error.isTransient);
}

/** The offline, failed or loading state of a query without usable data. */
export function QueryFallback({ query, cardCount }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        title={t('common.state.offlineTitle')}
        message={t('common.state.offlineBody')}
      />
    );
  }
  if (!query.error) return <LoadingCards count={cardCount} />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      title={t('common.state.failedTitle')}
      message={query.error.message}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={query.refetch} />
    </StateMessage>
  );
}

/**
 * Renders `children(data)`, or the query's loading, failed or offline state.
 * @param {{ query: object, fillsPage?: boolean, cardCount?: number }} props Set `fillsPage` when the
 *   view is not inside a Scroll, so that the states get the page's gutter.
 */
export function QueryView({ query, fillsPage, cardCount, children }) {
  if (hasUsableData(query)) return children(query.data);
  const fallback = <QueryFallback query={query} cardCount={cardCount} />;
  return fillsPage ? <Scroll>{fallback}</Scroll> : fallback;
}
