import { Page } from './Page';
import { hasUsableData, QueryView } from './QueryView';

/** For a screen whose Page needs the data: renders `children(data)`, or a Page with the query's state. */
export function QueryPage({ query, title, children }) {
  if (hasUsableData(query)) return children(query.data);
  return (
    <Page title={title}>
      <QueryView query={query} fillsPage />
    </Page>
  );
}
