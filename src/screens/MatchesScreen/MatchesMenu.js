export const MatchesMenu = () => null
