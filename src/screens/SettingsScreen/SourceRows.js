export const SourceRows = () => null
