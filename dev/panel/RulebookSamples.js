export const RulebookSamples = () => null
