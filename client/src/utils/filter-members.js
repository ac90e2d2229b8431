import { matchesSearch } from './normalise-text';

/** Returns the `members` whose name or callsign contains `searchText`. */
export function filterMembers(members, searchText) {
  return members.filter(({ displayName, callsign }) =>
    matchesSearch(`${displayName ?? ''} ${callsign ?? ''}`, searchText),
  );
}
