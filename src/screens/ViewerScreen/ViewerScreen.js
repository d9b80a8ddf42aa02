export const ViewerScreen = () => null
