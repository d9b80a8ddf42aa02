import { checkRow, settingsSchema } from '../../src/season'

test('settings without the standing fields get the German targets', () => {
  expect(checkRow(settingsSchema, {}).value).toMatchObject({
    standingEnabled: true,
    standingTargets: { yearTotal: 5, yearNational: 3, windowTotal: 20, windowNational: 12 },
  })
})

test('incomplete targets are rejected instead of being mixed with the defaults', () => {
  const { problems } = checkRow(settingsSchema, { standingTargets: { yearTotal: 1 } })
  expect(problems['standingTargets.yearNational'].code).toBe('required')
})
