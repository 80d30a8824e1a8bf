import { hasUsableData, Page, QueryFallback, Scroll } from '../ui';

/**
 * What the calculator screen shows around any of its forms.
 * @typedef {object} CalculatorLayout
 * @property {object} pageProps
 * @property {React.ReactNode} selects Rendered above the form.
 */

/** @returns {CalculatorLayout} */
export function appendSelect({ pageProps, selects }, select) {
  return {
    pageProps,
    selects: (
      <>
        {selects}
        {select}
      </>
    ),
  };
}

/** Renders `children(data)`, or a Page with the selects of `layout` above the query's state. */
export function CalculatorQueryPage({ query, layout, children }) {
  if (hasUsableData(query)) return children(query.data);
  return (
    <Page {...layout.pageProps}>
      <Scroll isForm>
        {layout.selects}
        <QueryFallback query={query} />
      </Scroll>
    </Page>
  );
}
