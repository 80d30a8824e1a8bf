// Hermes lacks these, although Node has them.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Array.prototype.toSorted;
delete Object.groupBy;

// axios offers its XHR adapter only if this global exists. The tests replace the adapter.
globalThis.XMLHttpRequest = jest.fn();
