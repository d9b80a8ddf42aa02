export const SearchAllScreen = () => null
