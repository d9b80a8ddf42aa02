import { createSearch, searchSpellings } from '../text'

const MOST_SUGGESTIONS = 4
const personKey = ({ name }) => name.toLowerCase()

/** Each person once, with the function of their latest match, most frequent first. */
export function listColleagues(teamsByDate) {
  const people = new Map()
  for (const team of teamsByDate) {
    for (const member of team) {
      const key = personKey(member)
      people.set(key, { member, matches: (people.get(key)?.matches ?? 0) + 1 })
    }
  }
  return [...people.values()]
    .sort((a, b) => b.matches - a.matches)
    .map(({ member }) => ({ ...member, spellings: searchSpellings(member.name) }))
}

export function suggestColleagues(colleagues, typedName, team) {
  const taken = new Set([...team, { name: typedName.trim() }].map(personKey))
  const isFound = createSearch(typedName)
  return colleagues
    .filter((person) => isFound(person.spellings) && !taken.has(personKey(person)))
    .slice(0, MOST_SUGGESTIONS)
}
