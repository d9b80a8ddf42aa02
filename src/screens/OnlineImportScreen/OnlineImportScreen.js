export const OnlineImportScreen = () => null
