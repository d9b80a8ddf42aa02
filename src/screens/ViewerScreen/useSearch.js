import { useMemo, useState } from 'react'

const NO_HITS = []

/** The state while `query` is only typed. `navigationCount` rises each time a hit is selected. */
function createState(query) {
  return { query, ruleKey: null, hitIndex: 0, navigationCount: 0, cardMode: null, origin: null }
}

/** The query, its hits, and the selected `hit`, with `cardMode` 'sentence', 'rule' or 'collapsed'. */
export function useSearch(text, initialSearch) {
  const [state, setState] = useState(
    initialSearch ? { ...createState(''), ...initialSearch, navigationCount: 1 } : createState(''),
  )
  const { query, ruleKey, hitIndex, navigationCount, origin } = state

  const hits = useMemo(() => {
    // Hits in a scan's watermark would suggest that its pages had been searched.
    if (!text?.hasText) return NO_HITS
    return ruleKey ? text.findRuleHits(ruleKey) : text.findHits(query)
  }, [text, query, ruleKey])

  const hit = navigationCount > 0 ? hits[hitIndex] : undefined
  const cardMode = state.cardMode ?? (hit?.isRule ? 'rule' : 'sentence')

  function navigateTo(changes) {
    setState({ ...state, cardMode: null, ...changes, navigationCount: navigationCount + 1 })
  }

  return {
    ...state,
    hits,
    hit,
    cardMode,
    hasQuery: query.trim() !== '',
    setQuery: (newQuery) => setState(createState(newQuery)),
    submitQuery: (newQuery) => navigateTo(createState(newQuery)),
    selectHit: (index) => navigateTo({ hitIndex: index }),

    stepHit: (direction) =>
      navigateTo({
        hitIndex: (hitIndex + direction + hits.length) % hits.length,
        cardMode: cardMode === 'collapsed' ? cardMode : null,
      }),

    /** Also returns to the hit's page. A `mode` of null is the hit's default. */
    setCardMode: (mode) => navigateTo({ cardMode: mode }),
    /** Leaves the page as it is. */
    collapseCard: () => setState({ ...state, cardMode: 'collapsed' }),

    /** With `sourceRule`, `returnToOrigin` leads back to the current state. */
    openRule: ({ key, number }, sourceRule) =>
      navigateTo({
        ...createState(number),
        ruleKey: key,
        origin: sourceRule && { number: sourceRule.number, state },
      }),
    returnToOrigin: () => navigateTo(origin.state),
  }
}
