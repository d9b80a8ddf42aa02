import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from './buttons'
import { Caption } from './Caption'
import { DialogFrame } from './DialogFrame'
import { ListRow, RadioRow } from './rows'
import { useOnce } from './useOnce'

function useCloseThen(onClose) {
  return useOnce((action, value) => {
    onClose()
    action(value)
  })
}

export const ConfirmDialog = ({ text, confirmLabel, danger, onConfirm, children, ...frame }) => {
  const closeThen = useCloseThen(frame.onClose)
  const confirm = (
    <ActionButton
      mode="contained"
      label={confirmLabel}
      danger={danger}
      onPress={() => closeThen(onConfirm)}
    />
  )

  return (
    <DialogFrame actions={confirm} {...frame}>
      <Caption variant="bodyLarge">{text}</Caption>
      {children}
    </DialogFrame>
  )
}

export const DiscardDialog = (props) => {
  const { t } = useTranslation()
  return (
    <ConfirmDialog
      danger
      title={t('discard.title')}
      text={t('discard.text')}
      closeLabel={t('discard.keep')}
      confirmLabel={t('discard.confirm')}
      {...props}
    />
  )
}

/** `options` are `{ value, title, description }`. */
export const ChoiceDialog = ({ options, value: chosen, onChoose, ...frame }) => {
  const closeThen = useCloseThen(frame.onClose)
  return (
    <DialogFrame flush {...frame}>
      <View role="radiogroup" aria-label={frame.title}>
        {options.map(({ value, ...row }) => (
          <RadioRow
            key={String(value)}
            checked={value === chosen}
            onPress={() => closeThen(onChoose, value)}
            {...row}
          />
        ))}
      </View>
    </DialogFrame>
  )
}

/** What a long press or a menu button opens. `items` are `{ icon, title, danger, onPress }`. */
export const MenuDialog = ({ items, ...frame }) => {
  const closeThen = useCloseThen(frame.onClose)
  return (
    <DialogFrame flush {...frame}>
      {items.map(({ onPress, ...row }, index) => (
        <ListRow key={index} onPress={() => closeThen(onPress)} {...row} />
      ))}
    </DialogFrame>
  )
}
