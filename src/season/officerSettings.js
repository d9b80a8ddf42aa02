import { optional, textField } from './validation'

export const officerSettingFields = {
  officerName: optional(textField(80)),
  licenceNumber: optional(textField(40)),
}
