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

function getSearchFragment(search) {
  return SHORT_SEARCH_PATTERN.test(search) ? ` ${search}` : normalizeSearch(search);
}

/** A condition on `users`, by name, phone or e-mail address. */
export function matchesPersonSearch(search) {
  if (!search) return sql`true`;
  return sql`users.search_text like lower(${buildContainsPattern(getSearchFragment(search))})`;
}

/**
 * Splits matchesPersonSearch into two disjoint conditions, for a search of all users. The first
 * is true for a name that begins with `search`, and is answered from users_name_prefix_index.
 */
export function partitionPersonSearch(search) {
  const prefixPattern = buildPrefixPattern(normalizeSearch(search));
  const isPrefixMatch = sql`lower(users.name) collate "C" like lower(${prefixPattern})`;
  const fragment = sql`lower(${getSearchFragment(search)})`;
  // The planner resolves the CASE, and then uses the trigram index or users_search_keys_index.
  const isOtherMatch = sql`
    case when list_search_keys(${fragment}) = '{}' then ${matchesPersonSearch(search)}
      else list_search_keys(substr(users.search_text, 3)) @> list_search_keys(${fragment})
        and strpos(users.search_text, ${fragment}) > 0
    end and not ${isPrefixMatch}`;
  return { isPrefixMatch, isOtherMatch };
}
