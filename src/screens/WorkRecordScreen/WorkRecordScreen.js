export const WorkRecordScreen = () => null
