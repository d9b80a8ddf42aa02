import { optional, textField } from './validation'

export const sourceSettingFields = {
  matchSourceUrl: optional(textField(2000)),
  rulebookCatalogUrl: optional(textField(2000)),
}
