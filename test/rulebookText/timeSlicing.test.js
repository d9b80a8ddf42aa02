import { createYielder } from '../../src/rulebookText'

beforeEach(() => jest.spyOn(performance, 'now').mockReturnValue(0))
afterEach(() => jest.restoreAllMocks())

test.each([
  [9, 0],
  [10, 1],
])('after %i ms of work, a pending timer has run %i times', async (elapsedMs, expectedCount) => {
  const timerCallback = jest.fn()
  const yieldIfDue = createYielder()
  setTimeout(timerCallback)
  await yieldIfDue()

  performance.now.mockReturnValue(elapsedMs)
  await yieldIfDue()

  expect(timerCallback).toHaveBeenCalledTimes(expectedCount)
})
