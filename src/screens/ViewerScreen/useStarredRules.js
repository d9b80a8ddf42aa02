import { useMemo } from 'react'

/** Returns the rulebook's starred rules in page order, without those that `text` does not have. */
export function useStarredRules({ starredRules: ruleKeys }, text) {
  return useMemo(
    () =>
      ruleKeys
        .map((key) => text?.getRule(key))
        .filter(Boolean)
        .sort((a, b) => a.page - b.page),
    [ruleKeys, text],
  )
}
