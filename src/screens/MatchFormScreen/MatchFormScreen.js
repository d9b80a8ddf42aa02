import { usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import {
  DiscardDialog,
  DroppedDaysDialog,
  Screen,
  ScreenAction,
  ScrollBody,
  useCheckedForm,
} from '../../components'
import { useFormats } from '../../i18n'
import { saveMatches, selectMatch, selectMatchDays, selectSettings } from '../../redux'
import { checkMatchForm, droppedDays } from '../../season'
import { MatchFields } from './MatchFields'
import { newMatch, toFormValues } from './formValues'

/** Params: `matchId` to edit a match, or `date` to start a new one on that day. */
export const MatchFormScreen = ({ navigation, route }) => {
  const { matchId, date } = route.params ?? {}
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formats = useFormats()
  const match = useSelector((state) => selectMatch(state, matchId))
  const days = useSelector((state) => selectMatchDays(state, matchId))
  const { pointsByType } = useSelector(selectSettings)

  const form = useCheckedForm(
    toFormValues(match ?? newMatch(date, pointsByType), formats),
    (typed) => checkMatchForm(typed, { currentStatus: match?.status, dayFirst: formats.dayFirst }),
  )
  const saved = useRef(false)
  const [inputThatDropsDays, setInputThatDropsDays] = useState(null)
  const [blockedExit, setBlockedExit] = useState(null)

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) =>
    saved.current ? navigation.dispatch(action) : setBlockedExit(action),
  )

  function save(input) {
    if (saved.current) return
    saved.current = true
    const [savedId] = dispatch(saveMatches([{ ...input, id: matchId }]))
    if (match) navigation.goBack()
    else navigation.replace('MatchDetail', { matchId: savedId })
  }

  function saveOrWarn(input) {
    if (droppedDays(input, days).length) setInputThatDropsDays(input)
    else save(input)
  }

  return (
    <Screen
      back
      title={match ? t('matchForm.editTitle') : t('matchForm.newTitle')}
      actions={
        <ScreenAction
          icon="check"
          label={t('common.save')}
          onPress={() => form.handleSubmit(saveOrWarn)()}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollBody padded>
          <MatchFields match={match} />
        </ScrollBody>
      </FormProvider>
      {inputThatDropsDays && (
        <DroppedDaysDialog
          days={droppedDays(inputThatDropsDays, days)}
          onConfirm={() => save(inputThatDropsDays)}
          onClose={() => setInputThatDropsDays(null)}
        />
      )}
      {blockedExit && (
        <DiscardDialog
          onConfirm={() => navigation.dispatch(blockedExit)}
          onClose={() => setBlockedExit(null)}
        />
      )}
    </Screen>
  )
}
