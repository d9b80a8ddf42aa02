import { test as base, expect } from '@playwright/test'
import { driveApp } from './app'

export { expect }

/** Adds the `app` fixture, which also fails a test on any error in the browser's console. */
export const test = base.extend({
  expectedErrors: [null, { option: true }],

  app: async ({ page, expectedErrors }, provide) => {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.stack))
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()))
    await provide(driveApp(page))
    expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([])
  },
})
