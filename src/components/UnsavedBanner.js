export const UnsavedBanner = () => null
