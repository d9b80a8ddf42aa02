export const AboutScreen = () => null
