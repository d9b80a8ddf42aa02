import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { flushSync } from 'react-dom'
import { PageCanvas } from './PageCanvas'

const DOUBLE_TAP_MS = 250

/** The pages in one column. A trackpad's pinch, or the wheel with Ctrl held, zooms. */
export const PageScroller = ({
  ref,
  document,
  page = 1,
  scale = 1,
  minScale = 1,
  maxScale = 3,
  ...props
}) => {
  const scroller = useRef()
  const shown = useRef({})
  const singleTap = useRef()
  const [zoom, setZoom] = useState(scale)

  function report(number) {
    const isNew = number !== shown.current.number
    shown.current = { number, top: scroller.current.scrollTop }
    if (isNew) props.onPageChanged?.(number, document.pageCount)
  }

  function setPage(wanted) {
    const number = Math.min(Math.max(wanted, 1), document.pageCount)
    scroller.current.scrollTop = scroller.current.children[number - 1].offsetTop
    report(number)
  }

  function followScroll() {
    const { scrollTop, scrollHeight, clientHeight, children } = scroller.current
    if (!clientHeight || scrollTop === shown.current.top) return
    const atEnd = scrollTop + clientHeight >= scrollHeight - 1
    const line = atEnd ? scrollHeight : scrollTop && scrollTop + clientHeight / 2
    report([...children].findLastIndex(({ offsetTop }) => offsetTop <= line) + 1)
  }

  function zoomAround({ clientX, clientY }, wanted) {
    const next = Math.min(Math.max(wanted, minScale), maxScale)
    const { scrollLeft, scrollTop } = scroller.current
    const { left, top } = scroller.current.getBoundingClientRect()
    const keep = (scrolled, point) => ((scrolled + point) * next) / zoom - point
    flushSync(() => setZoom(next))
    scroller.current.scrollTo(keep(scrollLeft, clientX - left), keep(scrollTop, clientY - top))
    props.onScaleChanged?.(next)
  }

  function tap({ target, offsetX: x, offsetY: y }) {
    props.onPageSingleTap?.(shown.current.number, x, y)
    const { dataset, clientWidth: width, clientHeight: height } = target
    if (!dataset.page) return
    const link = document.linkAt(Number(dataset.page), { x, y, width, height })
    if (link.url) props.onPressLink?.(link.url)
    if (link.page) setPage(link.page)
  }

  function click({ nativeEvent: event }) {
    clearTimeout(singleTap.current)
    if (event.detail === 1) singleTap.current = setTimeout(tap, DOUBLE_TAP_MS, event)
    else if (props.enableDoubleTapZoom) zoomAround(event, zoom < maxScale ? zoom * 2 : minScale)
  }

  useImperativeHandle(ref, () => ({ setPage }))

  const start = useEffectEvent(() => setPage(page))
  const pinch = useEffectEvent((event) => {
    if (!event.ctrlKey) return
    event.preventDefault()
    zoomAround(event, zoom * Math.exp(-event.deltaY / 200))
  })

  useEffect(() => {
    start()
    const mounted = new AbortController()
    // React listens to the wheel passively, which would let the browser zoom the whole preview.
    const options = { passive: false, signal: mounted.signal }
    scroller.current.addEventListener('wheel', (event) => pinch(event), options)
    return () => {
      mounted.abort()
      clearTimeout(singleTap.current)
    }
  }, [])

  return (
    <div
      ref={scroller}
      role="document"
      tabIndex={0}
      style={frame}
      onScroll={followScroll}
      onClick={click}
    >
      {document.aspectRatios.map((_, index) => (
        <PageCanvas key={index} document={document} number={index + 1} zoom={zoom} />
      ))}
    </div>
  )
}

// Without an anchor, a rotation loses the place, as it does on iOS.
const frame = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  overflowAnchor: 'none',
  scrollbarWidth: 'thin',
}
