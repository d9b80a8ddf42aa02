/** Runs in the page. */
async function pollForIdleDom({ idleMs, timeoutMs }) {
  const deadline = performance.now() + timeoutMs
  let lastChangeTime = performance.now()
  const observer = new MutationObserver(() => (lastChangeTime = performance.now()))
  observer.observe(document, { subtree: true, childList: true, attributes: true })
  while (performance.now() < Math.min(lastChangeTime + idleMs, deadline)) {
    await new Promise(requestAnimationFrame)
  }
  observer.disconnect()
}

/** Resolves once the DOM has not changed for `idleMs`, or after `timeoutMs` if it keeps changing. */
export function waitForDomIdle(page, { idleMs = 100, timeoutMs = 3000 } = {}) {
  return page.evaluate(pollForIdleDom, { idleMs, timeoutMs })
}
