export const RulebooksScreen = () => null
