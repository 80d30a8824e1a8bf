import { normalizeText } from '@dangbeon/rules/typedInput.js';

export function filterByName(people, searchText) {
  const searchTerm = normalizeText(searchText).toLowerCase();
  return people.filter(({ name }) => name.toLowerCase().includes(searchTerm));
}
