export const BackupPreviewScreen = () => null
