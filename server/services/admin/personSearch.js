import { buildContainsPattern, buildPrefixPattern, sql } from '../../db/index.js';

const PHONE_FRAGMENT_PATTERN = /^[+(]*\d[\d\s()-]{3,}$/;
// One or two letters form a trigram only at the start of a word.
const SHORT_SEARCH_PATTERN = /^[\p{L}\p{M}]{1,2}$/u;

/** A phone number matches whatever its spacing or leading zeros. */
function normalizeSearch(search) {
  const digits =
    PHONE_FRAGMENT_PATTERN.test(search) && search.replace(/\D/g, '').replace(/^0+/, '');
  return digits || search;
}

/** A condition on `users`, by name, phone or e-mail address. */
export function matchesPersonSearch(search) {
  if (!search) return sql`true`;
  const fragment = SHORT_SEARCH_PATTERN.test(search) ? ` ${search}` : normalizeSearch(search);
  const searchKeys = sql`list_search_keys(lower(${fragment}))`;
  // The planner resolves the CASE, and then uses the trigram index or users_search_keys_index.
  return sql`
    case when ${searchKeys} = '{}'
      then users.search_text like lower(${buildContainsPattern(fragment)})
      else list_search_keys(users.search_text) @> ${searchKeys}
        and strpos(users.search_text, lower(${fragment})) > 0
    end`;
}

/** A condition on `users` that implies matchesPersonSearch, and seeks in users_name_prefix_index. */
export function matchesNamePrefix(search) {
  const pattern = buildPrefixPattern(normalizeSearch(search));
  return sql`lower(users.name) collate "C" like lower(${pattern})`;
}
