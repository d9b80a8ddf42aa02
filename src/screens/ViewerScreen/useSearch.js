import { useMemo, useState } from 'react'

const NO_HITS = []

// `moves` counts the times that the user went to a hit. It stays 0 while they only type.
const typed = (query) => ({ query, ruleKey: null, index: 0, moves: 0, view: null, origin: null })

/** The query, its hits, and the one that the card shows as 'sentence', 'rule' or 'folded'. */
export function useSearch(text, start) {
  const [search, setSearch] = useState(
    start.query ? { ...typed(start.query), index: start.hitIndex, moves: 1 } : typed(''),
  )
  const { query, ruleKey, index, moves, origin } = search

  const hits = useMemo(() => {
    if (!text) return NO_HITS
    return ruleKey ? text.hitsOfRule(ruleKey) : text.search(query)
  }, [text, query, ruleKey])

  const hit = moves > 0 ? hits[index] : undefined
  const view = search.view ?? (hit?.isRule ? 'rule' : 'sentence')

  const move = (changes) => setSearch({ ...search, view: null, ...changes, moves: moves + 1 })

  return {
    query,
    hits,
    hit,
    index,
    moves,
    view,
    origin,
    isTyped: !ruleKey,
    type: (words) => setSearch(typed(words)),
    submit: (words = query) => move(words === query ? { index: 0 } : typed(words)),
    pick: (picked) => move({ index: picked }),
    setView: (wanted) => move({ view: wanted }),

    step: (direction) =>
      move({
        index: (index + direction + hits.length) % hits.length,
        view: view === 'folded' ? view : null,
      }),

    /** Coming `from` another rule leaves a way back to it. */
    openRule: ({ key, number }, from) =>
      move({ ...typed(number), ruleKey: key, origin: from && { number: from.number, search } }),
    goBack: () => move(origin.search),
  }
}
