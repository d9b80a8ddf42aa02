const CONTROL_SELECTOR = [
  'button',
  'input:not([type=file])',
  'textarea',
  ...['button', 'tab', 'radio', 'checkbox', 'switch', 'link'].map((role) => `[role=${role}]`),
].join()

/** Runs in the page. Returns the first uncovered control at or after `startIndex`, wrapping around. */
function locateControl({ selector, startIndex }) {
  const topLayer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document
  const controls = [...topLayer.querySelectorAll(selector)].filter(
    (control) =>
      control.checkVisibility() && !control.closest('[aria-hidden=true], [aria-disabled=true]'),
  )

  for (let offset = 0; offset < controls.length; offset++) {
    const control = controls[(startIndex + offset) % controls.length]
    control.scrollIntoView({ block: 'nearest', inline: 'nearest' })
    const { left, top, width, height } = control.getBoundingClientRect()
    const x = left + width / 2
    const y = top + height / 2
    if (control.contains(document.elementFromPoint(x, y))) {
      const name = control.ariaLabel ?? control.textContent
      return { x, y, name, isTextInput: control.matches('input, textarea') }
    }
  }
}

/** Waits for an operable control, chosen by `randomInteger`, and returns its name and position. */
export async function findRandomControl(page, randomInteger) {
  const handle = await page.waitForFunction(locateControl, {
    selector: CONTROL_SELECTOR,
    startIndex: randomInteger,
  })
  return handle.jsonValue()
}

/** Taps `control` and, if it is a text input, replaces its content with `text`. */
export async function operateControl(page, control, text) {
  await page.mouse.click(control.x, control.y)
  if (!control.isTextInput) return
  await page.keyboard.press('ControlOrMeta+a')
  await page.keyboard.insertText(text)
}
