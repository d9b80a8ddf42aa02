import { memo, useEffect, useRef } from 'react'

// Small print is legible only with more than one dot to a pixel.
const LEAST_DOTS_PER_PIXEL = 2

/** A page that holds pixels only while it is on screen. It is drawn again when `zoom` changes. */
export const PageCanvas = memo(function PageCanvas({ document, number, zoom }) {
  const ref = useRef()
  const aspectRatio = document.aspectRatios[number - 1]

  useEffect(() => {
    const canvas = ref.current
    const observer = new IntersectionObserver((entries) => {
      const dots = canvas.clientWidth * Math.max(devicePixelRatio, LEAST_DOTS_PER_PIXEL)
      canvas.width = entries.at(-1).isIntersecting ? dots : 0
      canvas.height = canvas.width / aspectRatio
      if (!canvas.height) return
      canvas.getContext('2d').putImageData(document.draw(number, canvas.width, canvas.height), 0, 0)
    })
    observer.observe(canvas)
    return () => observer.disconnect()
  }, [document, number, aspectRatio, zoom])

  const style = { ...sheet, width: `${zoom * 100}%`, aspectRatio }
  return <canvas ref={ref} data-page={number} width={0} height={0} style={style} />
})

const sheet = { display: 'block', marginBottom: 10, background: 'white' }
