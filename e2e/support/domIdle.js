/** Resolves once the DOM has not changed for `idleMs`, or after `timeoutMs` if it keeps changing. */
export function waitForDomIdle(page, { idleMs = 100, timeoutMs = 3000 } = {}) {
  return page.evaluate(
    (options) =>
      new Promise((resolve) => {
        let idleTimer = setTimeout(stopWaiting, options.idleMs)
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer)
          idleTimer = setTimeout(stopWaiting, options.idleMs)
        })
        function stopWaiting() {
          observer.disconnect()
          resolve()
        }
        observer.observe(document, { subtree: true, childList: true, attributes: true })
        setTimeout(stopWaiting, options.timeoutMs)
      }),
    { idleMs, timeoutMs },
  )
}
